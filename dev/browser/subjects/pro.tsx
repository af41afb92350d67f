import { browserBundledData } from '../bundledData';
import type { Phone } from '../simulator/phone';
import type { Subject } from '../simulator/subject';

export function proServices(_phone: Phone) {
  return { bundledData: browserBundledData };
}

export const proSubject: Subject = {};
