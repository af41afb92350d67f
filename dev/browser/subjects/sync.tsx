import type { Phone } from '../simulator/phone';
import type { Subject } from '../simulator/subject';

export function syncServices(_phone: Phone) {
  return {};
}

export const syncSubject: Subject = {};
