import type { WeatherReading } from '../../services/weatherProvider';
import * as artwork from './artwork';
import type { Figures } from './figures';

export interface BadgeRule {
  /** Stored and synced, so it never changes. */
  code: string;
  title: string;
  criterion: string;
  art: artwork.Artwork;
  /** The weather on one walk, or a figure that must reach its goal. */
  needs:
    | { weather: WeatherReading['condition'] }
    | { figure: keyof Figures; goal: number; unit?: 'distance' | 'cells' | 'days' | 'towns' };
}

export const BADGES = [
  {
    code: 'first-walk',
    title: 'First walk',
    criterion: 'Finish a walk.',
    art: artwork.footprints,
    needs: { figure: 'walks', goal: 1 },
  },
  {
    code: 'first-mile',
    title: 'First mile',
    criterion: 'Cover a mile in one walk.',
    art: artwork.milestone,
    needs: { figure: 'longestM', goal: 1609, unit: 'distance' },
  },
  {
    code: 'ten-km',
    title: '10K',
    criterion: 'Cover 10\u00a0km (6.2\u00a0mi) in one walk.',
    art: artwork.summit,
    needs: { figure: 'longestM', goal: 10_000, unit: 'distance' },
  },
  {
    code: 'hundred-cells',
    title: 'Fog cutter',
    criterion: 'Clear 100 new cells in one walk.',
    art: artwork.clearedCells,
    needs: { figure: 'mostNewCells', goal: 100, unit: 'cells' },
  },
  {
    code: 'rain',
    title: 'Rain walk',
    criterion: 'Take a walk in the rain.',
    art: artwork.umbrella,
    needs: { weather: 'rain' },
  },
  {
    code: 'streak-7',
    title: '7-day streak',
    criterion: 'Walk on 7 days in a row.',
    art: artwork.flame,
    needs: { figure: 'longestStreak', goal: 7, unit: 'days' },
  },
  {
    code: 'early-bird',
    title: 'Early bird',
    criterion: 'Set out between 4 and 6 in the morning.',
    art: artwork.sunrise,
    needs: { figure: 'dawnWalks', goal: 1 },
  },
  {
    code: 'snow',
    title: 'Snow walk',
    criterion: 'Take a walk while it snows.',
    art: artwork.snowfall,
    needs: { weather: 'snow' },
  },
  {
    code: 'five-towns',
    title: 'Five towns',
    criterion: 'Start walks in 5 different towns.',
    art: artwork.houses,
    needs: { figure: 'towns', goal: 5, unit: 'towns' },
  },
  {
    code: 'new-ground-marathon',
    title: 'Pathfinder',
    criterion: 'Walk a marathon of new ground in all.',
    art: artwork.compassRose,
    needs: { figure: 'newGroundM', goal: 42_195, unit: 'distance' },
  },
  {
    code: 'total-500-km',
    title: 'The long way',
    criterion: 'Walk 500\u00a0km (311\u00a0mi) in all.',
    art: artwork.globe,
    needs: { figure: 'totalM', goal: 500_000, unit: 'distance' },
  },
  {
    code: 'streak-30',
    title: '30-day streak',
    criterion: 'Walk on 30 days in a row.',
    art: artwork.moon,
    needs: { figure: 'longestStreak', goal: 30, unit: 'days' },
  },
] as const satisfies BadgeRule[];

export type BadgeCode = (typeof BADGES)[number]['code'];
