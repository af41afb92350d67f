import { router } from 'expo-router';
import type { CSSProperties } from 'react';
import type { LiveCard } from '../../../src/services/liveActivity';
import { formatStopwatch } from '../../../src/text/format';
import { Icon } from '../panel/controls';
import { useSimulator, useValue } from '../simulator/simulator';
import { colors, figure, useTickingNow } from './look';

const frame: CSSProperties = {
  display: 'grid',
  gap: 8,
  width: '100%',
  containerType: 'inline-size',
  padding: 16,
  border: `1px solid ${colors.glassEdge}`,
  borderRadius: 24,
  background: colors.card,
  cursor: 'pointer',
};

const row: CSSProperties = { display: 'flex', alignItems: 'center', gap: 6 };

function Stat({
  label,
  value,
  align,
}: {
  label: string;
  value: string;
  align: 'left' | 'center' | 'right';
}) {
  return (
    <span style={{ display: 'grid', textAlign: align }}>
      <span style={{ ...figure(26), fontSize: 'min(26px, 8cqw)' }}>{value}</span>{' '}
      <span style={{ font: '13px Text, sans-serif', color: colors.secondary }}>{label}</span>{' '}
    </span>
  );
}

/** Looks as src/device/wrist/WalkCard.tsx does. */
function Card({ card: { text, countsFrom, staleAt } }: { card: LiveCard }) {
  const { foreground } = useSimulator();
  const now = useTickingNow();
  const isStale = staleAt !== null && now > staleAt;
  const isTicking = countsFrom !== null && !isStale;

  function open() {
    foreground.set(true);
    router.navigate('/active');
  }
  return (
    <button style={frame} onClick={open} data-testid="live-card">
      <span style={{ ...row, ...figure(15, isTicking ? colors.accent : colors.earned) }}>
        <Icon name={isTicking ? 'walker' : 'pause'} size={18} />
        {isTicking ? 'Walking' : isStale ? 'Tap to continue' : 'Paused'}
      </span>{' '}
      <span style={{ ...row, justifyContent: 'space-between' }}>
        <Stat label="Distance" value={text.distance} align="left" />
        <Stat label="Steps" value={text.steps} align="center" />
        <Stat
          label="Time"
          value={isTicking ? formatStopwatch(Math.max(0, now - countsFrom) / 1000) : text.duration}
          align="right"
        />
      </span>
    </button>
  );
}

export function LockScreenCard() {
  const shown = useValue(useSimulator().services.liveActivity.shown);
  return shown && <Card card={shown.card} />;
}
