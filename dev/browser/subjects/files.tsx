import type { Phone } from '../simulator/phone';
import type { Subject } from '../simulator/subject';

export function filesServices(_phone: Phone) {
  return {};
}

export const filesSubject: Subject = {};
