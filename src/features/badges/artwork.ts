import {
  allRound,
  block,
  fill,
  line,
  oval,
  peak,
  pine,
  polar,
  twinkle,
  type Layer,
} from '../pro/drawing';

/** An enamel pin on a 120-point square. Like a real one, it is the same in light and dark. */
export interface Artwork {
  outline: string;
  sky: readonly string[];
  layers: readonly Layer[];
}

const at = (radius: number, bearingDeg: number) => polar(60, 60, radius, bearingDeg);

// Distances are round, new ground six-sided, conditions a shield and streaks a rosette.
const ROUND = oval(60, 60, 54);
const HEXAGON = `M${at(56, -7)}${allRound(6, (b) => `Q${at(60, b)} ${at(56, b + 7)}L${at(56, b + 53)}`)}Z`;
const SHIELD =
  'M56 5Q60 3 64 5Q84 14 103 15Q108 16 108 21V58C108 87 87 106 64 116Q60 118 56 116C33 106 12 87 12 58V21Q12 16 17 15Q36 14 56 5Z';
const ROSETTE = `M${at(52, 0)}${allRound(15, (b) => `Q${at(62, b + 12)} ${at(52, b + 24)}`)}Z`;

const WHITE = '#FFFFFF';
const CREAM = '#FFF3D1';
const GOLD = '#FFC93D';
const ORANGE = '#F4511E';
const INK = '#22304F';

const SOLE = 'M-7 4C-12-8-9-24 0-24S12-8 7 4ZM-6.5 8h13v4a6.5 6.5 0 0 1-13 0Z';

export const footprints: Artwork = {
  outline: ROUND,
  sky: ['#5FD39A', '#0E8C5C'],
  layers: [
    line('M34 124Q52 60 88-4', '#B9EBB4', 76, { opacity: 0.5 }),
    line('M34 124Q52 60 88-4', CREAM, 62),
    fill(SOLE, ORANGE, { transform: 'translate(45 73) rotate(8)' }),
    fill(SOLE, ORANGE, { transform: 'translate(75 54) rotate(28)' }),
    fill(twinkle(27, 42, 6) + twinkle(95, 78, 5), WHITE),
  ],
};

export const milestone: Artwork = {
  outline: ROUND,
  sky: ['#3FA9F0', '#D8F2FF'],
  layers: [
    line('M20 44h14M26 39h4M82 33h12', WHITE, 7),
    fill('M0 76Q30 56 66 72T120 66V120H0Z', '#86D37C'),
    fill('M41 98V52a19 19 0 0 1 38 0V98Z', WHITE),
    fill(block(72, 52, 7, 46), '#DCE5EC'),
    fill('M41 52a19 19 0 0 1 38 0Z', ORANGE),
    line('M53 67l8-6V84', INK, 5.5),
    fill('M0 98Q60 84 120 98V120H0Z', '#1F9E5E'),
    line('M33 94l-3-7M36 93l1-9M85 93l1-8M88 94l4-6', '#1F9E5E', 2.5),
  ],
};

export const summit: Artwork = {
  outline: ROUND,
  sky: ['#FF7A59', '#FFE2A0'],
  layers: [
    fill(oval(33, 48, 11), CREAM),
    fill(peak(24, 60, 70, 56) + peak(96, 52, 76, 64), '#B25C86'),
    fill(peak(62, 38, 108, 78), '#4B3A86'),
    fill('M62 38l54 78H72Z', '#35296B'),
    fill('M62 38l13 19-8-3-4 6-6-6-8 3Z', WHITE),
    line('M44 106l32-13-28-10 22-10-9-6', GOLD, 3, { dash: '0.1 5.5' }),
    line('M62 39V20', INK, 2.2),
    fill('M63 19l17 6-17 6Z', WHITE),
  ],
};

const cells = (belongs: (offDiagonal: number) => boolean) =>
  Array.from({ length: 49 }, (_, index) => [index % 7, Math.floor(index / 7)] as const)
    .filter(([x, y]) => belongs(Math.abs(x + y - 6)))
    .map(([x, y]) => block(5 + 16 * x, 5 + 16 * y, 14, 14))
    .join('');

export const clearedCells: Artwork = {
  outline: HEXAGON,
  sky: ['#47698F', '#2B4468'],
  layers: [
    fill(
      cells((off) => off > 1),
      '#8FB0D1',
    ),
    fill(
      cells((off) => off === 1),
      GOLD,
    ),
    fill(
      cells((off) => off === 0),
      CREAM,
    ),
    line('M20 92h8V76H44V60H76V44', WHITE, 9),
    line('M20 92h8V76H44V60H76V44', ORANGE, 5),
    fill(oval(76, 42, 9), WHITE),
    fill(oval(76, 42, 6), ORANGE),
  ],
};

export const umbrella: Artwork = {
  outline: SHIELD,
  sky: ['#1F4E9E', '#56B4EC'],
  layers: [
    line(
      'M30 27l-2 6M45 21l-2 6M78 21l-2 5M93 28l-2 6M34 70l-2 6M46 72l-2 6M76 71l-2 6M88 68l-2 6',
      '#CDEBFF',
      2.5,
    ),
    fill(oval(60, 99, 26, 5), '#CDEBFF', { opacity: 0.6 }),
    line('M61 27V83a6 6 0 0 1-12 0', CREAM, 3.5),
    fill('M28 63a33 33 0 0 1 66 0q-10-8-20 0q-13-9-26 0q-10-8-20 0Z', GOLD),
    fill('M61 30q13 10 13 33q-13-9-26 0q0-23 13-33Z', ORANGE),
  ],
};

export const flame: Artwork = {
  outline: ROSETTE,
  sky: ['#6E1748', '#C72C41'],
  layers: [
    fill(
      allRound(7, (b) => oval(...at(41, b + 180), 2.4)),
      GOLD,
    ),
    fill(
      'M60 22c4 15 26 24 26 46a26 26 0 0 1-52 0c0-9 4-15 9-20 1 4 3 7 6 8-1-14 3-25 11-34Z',
      '#FF7A2E',
    ),
    fill('M61 44c4 9 18 15 18 30a19 19 0 0 1-38 0c0-13 15-18 20-30Z', '#FFD75E'),
    line('M53 66h15l-9 18', '#8A1C3C', 5),
  ],
};

export const sunrise: Artwork = {
  outline: SHIELD,
  sky: ['#7B5BC9', '#FF9B8A', '#FFE0A3'],
  layers: [
    fill(
      allRound(14, (b) => `M60 76L${polar(60, 76, 90, b - 5)}L${polar(60, 76, 90, b + 5)}Z`),
      WHITE,
      { opacity: 0.16 },
    ),
    fill(oval(60, 76, 21), '#FFE27A'),
    fill(block(0, 76, 120, 44), '#33418F'),
    line('M43 82h34M49 89h22M56 96h8', '#FFD27A', 3),
    fill('M38 35q14-5 22 8q8-15 24-12q-15 3-23 20q-9-14-23-16Z', INK),
    line('M25 55q4-2 6 2q3-4 7-2M83 52q4-2 6 2q2-4 6-3', INK, 1.8),
  ],
};

const flake = (radius: number, bearingDeg: number) => polar(60, 48, radius, bearingDeg);

export const snowfall: Artwork = {
  outline: SHIELD,
  sky: ['#1B8FB5', '#BDEEF5'],
  layers: [
    line(
      allRound(
        6,
        (b) => `M60 48L${flake(25, b)}M${flake(21, b - 17)}L${flake(14, b)}L${flake(21, b + 17)}`,
      ),
      WHITE,
      3.4,
    ),
    fill(oval(28, 32, 2) + oval(92, 34, 2) + oval(26, 54, 1.5) + oval(94, 54, 1.5), WHITE),
    fill(pine(35, 90, 26) + pine(85, 88, 23) + pine(73, 90, 14), '#0F6B62'),
    fill('M0 92Q30 82 60 89T120 82V120H0Z', WHITE),
    line('M54 105q10-5 4-12', '#9CCFE0', 3, { dash: '0.1 5' }),
  ],
};

const house = (x: number, top: number, color: string): Layer[] => [
  fill(block(x, top, 16, 90 - top), color),
  fill(peak(x + 8, top - 12, 19, 12.5), INK),
  fill(block(x + 5.5, top + 5, 5, 6) + block(x + 5.5, 78, 5, 10), CREAM),
];

export const houses: Artwork = {
  outline: HEXAGON,
  sky: ['#79CFF2', '#FFF1CF'],
  layers: [
    fill(oval(82, 34, 7), WHITE),
    ...house(20, 63, '#8E6BE0'),
    ...house(84, 61, '#2C8BE0'),
    ...house(36, 53, '#F5A623'),
    ...house(68, 55, '#1FA971'),
    ...house(52, 39, ORANGE),
    fill(block(57.5, 58, 5, 6), CREAM),
    fill(block(0, 86, 120, 34), '#2D4A73'),
    line('M44 95h32', CREAM, 2.5, { dash: '6 7' }),
  ],
};

const points = (length: number, turnDeg: number, sideDeg: number) =>
  allRound(
    4,
    (b) => `M60 60L${at(length, b + turnDeg)}L${at(length * 0.3, b + turnDeg + sideDeg)}Z`,
  );

export const compassRose: Artwork = {
  outline: HEXAGON,
  sky: ['#15A394', '#0A4F5C'],
  layers: [
    line(oval(60, 60, 29), '#9BEBDD', 1.5),
    line(
      allRound(24, (b) => `M${at(33, b)}L${at(36, b)}`),
      '#9BEBDD',
      1.5,
    ),
    fill(points(26, 45, 45) + points(26, 45, -45), '#9BEBDD'),
    fill(points(40, 0, -45), WHITE),
    fill(points(40, 0, 45), GOLD),
    fill(`M60 60L${at(12, -45)}L60 20L${at(12, 45)}Z`, ORANGE),
    fill(oval(60, 60, 4), INK),
  ],
};

export const globe: Artwork = {
  outline: ROUND,
  sky: ['#141B4D', '#3B3F9E'],
  layers: [
    fill(twinkle(34, 28, 5) + twinkle(88, 90, 4) + oval(74, 20, 1.3) + oval(50, 100, 1.3), WHITE),
    line(oval(60, 60, 42, 13), GOLD, 2, { transform: 'rotate(-22 60 60)', opacity: 0.6 }),
    fill(oval(60, 60, 28), '#3FA9F0'),
    fill(
      'M46 35.8q9-1 12 4t-4 9-3 9-8 4-10-9a28 28 0 0 1 13-17.2ZM80 40.4a28 28 0 0 1 6 30q-8 8-12 0t-6-10 2-11 10-9ZM50 76q8-5 13 1t-2 11q-12 0-11-12Z',
      '#7FDB8B',
    ),
    fill('M78 38.6A28 28 0 1 1 38.6 78A30 30 0 0 0 78 38.6Z', '#141B4D', { opacity: 0.22 }),
    line('M18 60A42 13 0 0 0 102 60', GOLD, 3.5, { transform: 'rotate(-22 60 60)' }),
    fill(oval(84, 61, 5.5), WHITE),
    fill(oval(84, 61, 3.5), ORANGE),
  ],
};

export const moon: Artwork = {
  outline: ROSETTE,
  sky: ['#2A1668', '#7A45C9'],
  layers: [
    fill(
      allRound(30, (b) => oval(...at(41, b), 1.7)),
      GOLD,
    ),
    fill('M56 27A33 33 0 1 0 87 79A31 31 0 0 1 56 27Z', '#FFE27A'),
    line('M57 47h10l-6 7a6.2 6.2 0 1 1-4.5 10.5', WHITE, 3.8),
    line(oval(80, 56.5, 6, 9.7), WHITE, 3.8),
    fill(twinkle(73, 35, 4.5), WHITE),
  ],
};
