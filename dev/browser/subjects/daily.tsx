import type { Phone } from '../simulator/phone';
import type { Subject } from '../simulator/subject';

export function dailyServices(_phone: Phone) {
  return {};
}

export const dailySubject: Subject = {};
