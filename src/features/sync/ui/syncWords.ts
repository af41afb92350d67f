import { counted, formatDate, formatTime } from '../../../text/format';
import { messageOf } from '../../../text/messageOf';
import type { Clock } from '../../../services/system';
import { dateIn, utcOffsetMin } from '../../../time/localDate';
import type { PauseCause, SyncOutcome } from '../sync';

const CAUSES: Record<PauseCause, string> = {
  'signed-out': 'This phone is signed out of iCloud, or iCloud Drive is off for this app.',
  offline: 'You’re offline. Sync goes on when you’re connected again.',
  'storage-full': 'Your iCloud storage is full. New walks stay on this phone until there is room.',
  'other-account':
    'This is a different iCloud account, or a new phone. Nothing is sent until you agree.',
  'erased-elsewhere':
    'The iCloud copy was deleted from another device. This phone still has its walks.',
};

export function describeOutcome(outcome: SyncOutcome | null): { title: string; detail?: string } {
  if (!outcome) return { title: 'Checking iCloud…' };
  if ('paused' in outcome) return { title: 'Sync paused', detail: CAUSES[outcome.paused] };
  if ('failed' in outcome) return { title: 'Sync paused', detail: messageOf(outcome.failed) };
  const { newer, unread, uploading } = outcome.backlog;
  if (newer > 0)
    return {
      title: 'Update the app',
      detail: 'Another device has saved things that this version can’t show.',
    };
  if (unread > 0)
    return { title: 'Waiting for iCloud', detail: `${counted(unread, 'file')} can’t be read yet.` };
  return { title: uploading > 0 ? 'Uploading to iCloud' : 'Up to date' };
}

export function describeLastSync(t: number, clock: Clock): string {
  const zone = clock.timeZone();
  const date = dateIn(zone, t);
  const day = date === dateIn(zone, clock.now()) ? 'today' : formatDate(date, 'medium');
  return `Last synced ${day} at ${formatTime(t, utcOffsetMin(zone, t))}`;
}
