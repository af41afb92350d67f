import type { Services } from '../../../src/services/services';
import type { Phone } from '../simulator/phone';
import type { Subject } from '../simulator/subject';

export function streetsServices(_phone: Phone) {
  return { tileSource: {} as Services['tileSource'] };
}

export const streetsSubject: Subject = {};
