import { useEffect, useLayoutEffect, useState } from 'react';
import { createPortal } from 'react-dom';
import { formatDate } from '../../../src/text/format';
import { Button } from '../panel/controls';
import { useSimulator, useValue, useWallClock } from '../simulator/simulator';
import { subjects } from '../subjects/subjects';
import { useScreen } from './SafeArea';

const SIGNAL = 'M0 8h3v4H0zM5 6h3v6H5zM10 3h3v9h-3zM15 1h3v11h-3z';
const AIRPLANE =
  'M17 5.4h-5L8 0H6.4l2 5.4H4.6L3.2 3.6H2l1 2.9-1 2.9h1.2l1.4-1.8h3.8l-2 5.4H8l4-5.4h5a1.1 1.1 0 0 0 0-2.2z';

function StatusBar() {
  const { top, bottom } = useScreen();
  const online = useValue(useSimulator().online);
  return (
    <>
      <div className={`status-bar ${bottom ? '' : 'classic'}`} style={{ height: top }} aria-hidden>
        <span>{useWallClock().time}</span>
        <svg width="53" height="13" fill="currentColor">
          <path d={online ? SIGNAL : AIRPLANE} />
          <rect x="26" y="0.5" width="24" height="12" rx="4" />
          <rect x="51" y="4.5" width="1.5" height="4" rx="0.75" />
        </svg>
      </div>
      {bottom > 0 && <div className="home-bar" />}
    </>
  );
}

function Notices() {
  const { services, foreground } = useSimulator();
  const { shown } = services.notifier;
  function open(id: string) {
    shown.set(shown.get().filter((notice) => notice.id !== id));
    foreground.set(true);
  }
  return (
    <div className="notices" role="log" aria-label="Notifications">
      {useValue(shown).map(({ id, title, body }) => (
        <button key={id} onClick={() => open(id)}>
          <img src="/mark.svg" alt="" width="38" height="38" />
          <span>
            <strong>{title}</strong> {body}
          </span>
        </button>
      ))}
    </div>
  );
}

function LockScreen() {
  const { foreground } = useSimulator();
  const { date, time } = useWallClock();
  return (
    <section className="lock-screen" aria-label="Locked phone">
      <p>
        {formatDate(date, 'day')} <time>{time}</time>
      </p>
      {subjects.map(({ LockScreen: Card }, i) => Card && <Card key={i} />)}
      <Notices />
      <Button label="Unlock" icon="lock" onPress={() => foreground.set(true)} />
    </section>
  );
}

/** A browser can't buzz, so the screen's edge flashes. */
function Haptics() {
  const { felt } = useSimulator().services.haptics;
  const [last, setLast] = useState<{ kind: string; count: number }>();
  useEffect(
    () =>
      felt.subscribe((kind) => setLast((before) => ({ kind, count: (before?.count ?? 0) + 1 }))),
    [felt],
  );
  return last && <div key={last.count} className={`haptic ${last.kind}`} />;
}

/** What the phone itself draws around and over the app. */
export function SystemLayer() {
  const { width, height, corner, bare } = useScreen();
  const locked = !useValue(useSimulator().foreground);

  useLayoutEffect(() => {
    const phone = document.getElementById('phone')!;
    phone.classList.toggle('bare', bare);
    for (const [name, points] of Object.entries({ width, height, corner }))
      phone.style.setProperty(`--phone-${name}`, `${points}px`);
    document.getElementById('root')!.inert = locked;
  }, [width, height, corner, bare, locked]);

  return createPortal(
    <>
      {locked ? <LockScreen /> : <Notices />}
      {!bare && <StatusBar />}
      <Haptics />
    </>,
    document.getElementById('system')!,
  );
}
