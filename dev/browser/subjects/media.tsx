import type { Phone } from '../simulator/phone';
import type { Subject } from '../simulator/subject';

export function mediaServices(_phone: Phone) {
  return {};
}

export const mediaSubject: Subject = {};
