import { counted, formatCount, formatDistance, MILE_M } from '../../../text/format';
import type { Units } from '../../settings/settings';
import type { Street } from '../street';
import { HOME_RADIUS_M, type HomeGoal } from '../streets';

export const homeRadius = (units: Units) =>
  units === 'mi'
    ? `${(HOME_RADIUS_M / MILE_M).toFixed(1)}\u00a0mi`
    : `${HOME_RADIUS_M / 1000}\u00a0km`;

export const goalWords = ({ finished, total }: HomeGoal, units: Units) =>
  `${formatCount(finished)} of ${counted(total, 'street')} within ${homeRadius(units)}`;

export const leftWords = ({ lengthM, walkedM }: Street, units: Units) =>
  `${formatDistance(lengthM - walkedM, units)} left`.replaceAll(' ', '\u00a0');

export const checkingWords = (walks: number) => `Checking ${counted(walks, 'walk')}…`;
