// Free of React Native, so that posters, map styles and scripts share these values.

const light = {
  background: '#F1F4F6',
  card: '#FFFFFF',
  fill: '#E3E9ED',
  separator: '#DDE4E8',
  glass: 'rgba(255, 255, 255, 0.74)',
  glassEdge: 'rgba(255, 255, 255, 0.9)',
  scrim: 'rgba(16, 28, 34, 0.42)',
  text: '#101C22',
  secondary: '#54636C',
  accent: '#07774B',
  accentSoft: '#DCF4E7',
  onAccent: '#FFFFFF',
  earned: '#8A5200',
  earnedSoft: '#FFEFC9',
  danger: '#C0262D',
  dangerSoft: '#FDE6E6',
  info: '#1661C9',
  infoSoft: '#E0ECFD',
  route: '#F4511E',
  routeCasing: '#FFFFFF',
  missedStreet: '#6D3FE0',
  fog: '#C8D9EE',
  ground: '#FBEBC0',
  park: '#A9DC8B',
  water: '#6FC0EE',
  building: '#EDC68C',
  street: '#FFFFFF',
  streetEdge: '#B8935A',
  mapLabel: '#4A3A1E',
};

const dark: Palette = {
  background: '#0B1014',
  card: '#182027',
  fill: '#26313A',
  separator: '#2A353E',
  glass: 'rgba(30, 39, 48, 0.8)',
  glassEdge: 'rgba(255, 255, 255, 0.12)',
  scrim: 'rgba(0, 0, 0, 0.62)',
  text: '#F1F5F7',
  secondary: '#A0AFB9',
  accent: '#4ADE9B',
  accentSoft: '#123527',
  onAccent: '#04210F',
  earned: '#FFCB66',
  earnedSoft: '#3B2D10',
  danger: '#FF8E8A',
  dangerSoft: '#41191B',
  info: '#7DB6FF',
  infoSoft: '#152C4B',
  route: '#FF8A50',
  routeCasing: '#20130A',
  missedStreet: '#B9A0FF',
  fog: '#101B2D',
  ground: '#5A4F38',
  park: '#3F7345',
  water: '#266A99',
  building: '#7A6642',
  street: '#E9CE93',
  streetEdge: '#3A3222',
  mapLabel: '#FFF3D6',
};

export type Palette = typeof light;
export type ColorRole = keyof Palette;
export type Scheme = 'light' | 'dark';

export const palettes: Record<Scheme, Palette> = { light, dark };

/** Roles that have a soft ground to match. */
export type Tone = 'accent' | 'earned' | 'danger' | 'info';

const FOG_OPACITY = 0.84;

export function withAlpha(hex: string, alpha: number): string {
  const rgb = parseInt(hex.slice(1), 16);
  return `rgba(${rgb >> 16}, ${(rgb >> 8) & 255}, ${rgb & 255}, ${alpha.toFixed(3)})`;
}

/** The colour of each band, such that all of them stacked give the fog's opacity. */
export function fogBandColor(palette: Palette, bands: number): string {
  return withAlpha(palette.fog, 1 - (1 - FOG_OPACITY) ** (1 / bands));
}
