import { browserMedia } from '../media/browserMedia';
import type { Phone } from '../simulator/phone';
import type { Subject } from '../simulator/subject';

export const mediaServices = (phone: Phone) => browserMedia(phone.standIns);

export const mediaSubject: Subject = {};
