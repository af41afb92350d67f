import { palettes, type Scheme } from '../../../../design/palette';

const { light, dark } = palettes;

const frost = {
  paper: '#FBFAF7',
  text: light.text,
  secondary: light.secondary,
  rule: light.separator,
  highlight: '#D9400F',
  fog: '#C3D1E0',
  /** The fog as it thins towards walked ground. Each must be lighter than the last. */
  terraces: ['#CCD8E5', light.fog, '#E1E9F1', '#EFF3F8'],
  speck: light.fog,
  ground: '#FFD98E',
  route: light.route,
  bar: '#F5B759',
  print: '#FFFFFF',
};

const night: Look = {
  paper: '#080C11',
  text: '#FFF6E3',
  secondary: dark.secondary,
  rule: '#222C36',
  highlight: dark.route,
  fog: '#141E2C',
  terraces: ['#192537', '#202D44', '#293653', '#374061'],
  speck: '#243248',
  ground: '#B4602E',
  route: '#FFD98A',
  bar: dark.earned,
  print: '#FFF6E3',
};

export type Look = typeof frost;

/** Pictures have no base map under their fog, so they need deeper colours than the screens do. */
export const looks: Record<Scheme, Look> = { light: frost, dark: night };
