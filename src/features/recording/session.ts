import { fixesDuring, type Fix, type Route } from '../../geo/route';
import { MINUTE_MS } from '../../time/localDate';
import { lastPressAt, type ActiveWalk } from './activeWalk';

/** A longer silence before a relaunch in the background is taken for a break, not for walking. */
const MAX_DEAD_MS = 20 * MINUTE_MS;

/** What the buttons decided. The rest of an active walk follows from its fixes. */
export type Session = Pick<
  ActiveWalk,
  'id' | 'source' | 'startedAt' | 'stretches' | 'resumedAt'
> & {
  utcOffsetMin: number;
};

export function paused(session: Session, at: number): Session {
  const { resumedAt, stretches } = session;
  if (resumedAt === null) return session;
  const stretch = { startedAt: resumedAt, endedAt: Math.max(resumedAt, at) };
  return { ...session, resumedAt: null, stretches: [...stretches, stretch] };
}

export function resumed(session: Session, at: number): Session {
  if (session.resumedAt !== null) return session;
  return { ...session, resumedAt: Math.max(at, lastPressAt(session)) };
}

export function movedBack(session: Session, ms: number): Session {
  return {
    ...session,
    startedAt: session.startedAt - ms,
    resumedAt: session.resumedAt === null ? null : session.resumedAt - ms,
    stretches: session.stretches.map(({ startedAt, endedAt }) => ({
      startedAt: startedAt - ms,
      endedAt: endedAt - ms,
    })),
  };
}

export function afterKill(
  session: Session,
  { lastFixAt, now, onScreen }: { lastFixAt: number; now: number; onScreen: boolean },
): Session {
  // The watch has gone on recording, whatever became of the phone's app.
  if (session.resumedAt === null || session.source === 'watch') return session;
  const interrupted = paused(session, lastFixAt);
  if (onScreen) return interrupted;
  return now - lastPressAt(interrupted) > MAX_DEAD_MS ? resumed(interrupted, now) : session;
}

/** A segment for each stretch up to `until`, and always one for the first. */
export function routeOf(session: Session, fixes: readonly Fix[], until: number): Route {
  return paused(session, until)
    .stretches.filter(({ startedAt }, index) => index === 0 || startedAt < until)
    .map((stretch) => {
      const { startedAt } = stretch;
      const endedAt = Math.max(startedAt, Math.min(stretch.endedAt, until));
      const within = fixesDuring(fixes, { startedAt, endedAt });
      return { source: 'phone', startedAt, endedAt, fixes: within };
    });
}
