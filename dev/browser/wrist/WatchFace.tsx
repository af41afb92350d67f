import type { CSSProperties } from 'react';
import { withAlpha } from '../../../src/design/palette';
import { formatCount, formatStopwatch, MILE_M } from '../../../src/text/format';
import { watchDurationS, type WatchWalk } from '../../stand-ins/watchApp';
import { useSimulator, useValue } from '../simulator/simulator';
import { colors, figure, useTickingNow } from './look';

const METAL = 'linear-gradient(145deg, #70777d, #2b2f33 45%, #4a5055)';

const styles = {
  watch: { position: 'relative', width: 208, margin: '4px auto 10px', padding: '20px 0' },
  strap: {
    position: 'absolute',
    inset: '0 42px',
    background: colors.route,
    maskImage: 'linear-gradient(transparent, black 7%, black 93%, transparent)',
  },
  crown: {
    position: 'absolute',
    top: 72,
    right: -8,
    width: 14,
    height: 36,
    borderRadius: 5,
    background: METAL,
  },
  case: {
    position: 'relative',
    padding: 5,
    borderRadius: 52,
    background: METAL,
    boxShadow: '0 6px 14px rgba(0, 0, 0, 0.3)',
  },
  screen: {
    display: 'flex',
    flexDirection: 'column',
    justifyContent: 'space-between',
    boxSizing: 'border-box',
    height: 230,
    padding: '22px 18px 20px',
    borderRadius: 47,
    background: 'black',
  },
  buttons: { display: 'flex', gap: 6 },
  ring: {
    position: 'relative',
    display: 'grid',
    placeContent: 'center',
    flex: 1,
    marginBottom: 8,
    textAlign: 'center',
  },
} satisfies Record<string, CSSProperties>;

function WatchButton(props: {
  label: string;
  color: string;
  filled?: boolean;
  onPress: () => void;
}) {
  const { label, color, filled, onPress } = props;
  const background = filled ? color : withAlpha(color, 0.22);
  const shape = { flex: 1, height: 44, padding: 0, border: 0, borderRadius: 22, cursor: 'pointer' };
  return (
    <button
      style={{ ...figure(16, filled ? 'black' : color), ...shape, background }}
      onClick={onPress}
    >
      {label}
    </button>
  );
}

function Figure({
  value,
  unit,
  color = colors.secondary,
}: {
  value: string;
  unit: string;
  color?: string;
}) {
  return (
    <div style={figure(24)}>
      {value} <span style={{ ...figure(13, color), textTransform: 'uppercase' }}>{unit}</span>
    </div>
  );
}

function Walking({ walk }: { walk: WatchWalk }) {
  const { app } = useSimulator().services.watchLink;
  const units = useValue(app.phone)?.units ?? 'km';
  const isPaused = walk.resumedAt === null;
  return (
    <>
      <div>
        <div style={figure(40, isPaused ? colors.earned : colors.accent)}>
          {formatStopwatch(watchDurationS(walk, useTickingNow()))}
        </div>{' '}
        <Figure
          value={(walk.distanceM / (units === 'mi' ? MILE_M : 1000)).toFixed(2)}
          unit={units}
        />
        <Figure value={formatCount(walk.steps)} unit="steps" />
        <Figure value={`${walk.hr ?? '–'}`} unit="bpm" color={colors.danger} />
      </div>
      <div style={styles.buttons}>
        <WatchButton label="End" color={colors.danger} onPress={() => app.press('stop')} />
        <WatchButton
          label={isPaused ? 'Resume' : 'Pause'}
          color={isPaused ? colors.accent : colors.earned}
          onPress={() => app.press(isPaused ? 'resume' : 'pause')}
        />
      </div>
    </>
  );
}

function Today() {
  const { app, worn, queued } = useSimulator().services.watchLink;
  const { todaySteps: steps = null, stepGoal = 1 } = useValue(app.phone) ?? {};
  const isHolding = useValue(queued).length > 0;
  const circle = { cx: 60, cy: 60, r: 54, pathLength: stepGoal };

  function start() {
    worn.set(true);
    app.start();
  }
  return (
    <>
      <div style={styles.ring}>
        <svg
          viewBox="0 0 120 120"
          fill="none"
          stroke={colors.accent}
          strokeWidth={11}
          strokeLinecap="round"
          style={{ position: 'absolute', width: '100%', height: '100%' }}
          aria-hidden
        >
          <circle {...circle} opacity={0.2} />
          <circle
            {...circle}
            strokeDasharray={`${steps ?? 0} ${stepGoal}`}
            transform="rotate(-90 60 60)"
          />
        </svg>
        <span style={figure(24)}>{steps === null ? '–' : formatCount(steps)}</span>{' '}
        <span style={figure(11, colors.secondary)}>steps today</span>
      </div>
      <div style={styles.buttons}>
        <WatchButton label="Start walk" color={colors.accent} filled onPress={start} />
      </div>
      {isHolding && (
        <div
          style={{
            ...figure(11, colors.secondary),
            marginTop: 6,
            whiteSpace: 'normal',
            textAlign: 'center',
          }}
        >
          Saved. It goes to your iPhone when that is near.
        </div>
      )}
    </>
  );
}

/** Looks as targets/watch/Views.swift does. */
export function WatchFace() {
  const walk = useValue(useSimulator().services.watchLink.app.walk);
  return (
    <div style={styles.watch} role="group" aria-label="Watch face">
      <div style={styles.strap} />
      <div style={styles.crown} />
      <div style={styles.case}>
        <div style={styles.screen}>{walk ? <Walking walk={walk} /> : <Today />}</div>
      </div>
    </div>
  );
}
