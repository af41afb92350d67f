import { palettes, type Scheme } from '../../../../design/palette';

const { light, dark } = palettes;

const frost = {
  paper: '#FBFAF7',
  text: light.text,
  secondary: light.secondary,
  rule: light.separator,
  highlight: '#D9400F',
  /** The fog, and then its terraces as it thins towards walked ground. Each must be lighter. */
  fog: ['#C3D1E0', '#CCD8E5', light.fog, '#E0E8F0', '#ECF1F6'],
  speck: '#D8E2EC',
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
  fog: [dark.fog, '#17212E', '#1C2838', '#233044', '#2C3850'],
  speck: '#222F3F',
  ground: '#A3582C',
  route: '#FFD98A',
  bar: dark.earned,
  print: '#FFF6E3',
};

export type Look = typeof frost;

/** Pictures have no base map under their fog, so they need deeper colours than the screens do. */
export const looks: Record<Scheme, Look> = { light: frost, dark: night };
