import type { Subject } from '../simulator/subject';

export const wristSubject: Subject = {};
