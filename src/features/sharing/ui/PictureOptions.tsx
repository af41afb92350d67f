import { useMemo, useState } from 'react';
import { ask } from '../../../design/overlays';
import type { Scheme } from '../../../design/palette';
import { SwitchRow } from '../../../design/Row';
import { Section } from '../../../design/Section';
import { useFeatures, useLive } from '../../../useFeatures';
import { looks } from './drawing/looks';

type Options = ReturnType<typeof usePictureOptions>;

/** Nothing here is remembered: every picture starts with the ends of its walks hidden. */
export function usePictureOptions(firstScheme: Scheme) {
  const { units } = useLive(useFeatures().settings);
  const [scheme, setScheme] = useState(firstScheme);
  const [showEverything, setShowEverything] = useState(false);
  const style = useMemo(() => ({ look: looks[scheme], units }), [scheme, units]);

  /** Whether to go ahead. Choosing to show everything leads back to the preview first. */
  async function confirm({ mostlyHidden }: { mostlyHidden: boolean }) {
    if (!mostlyHidden) return true;
    const choice = await ask({
      title: 'Most of the route is hidden',
      message:
        'More than half of it lies close to a start or an end, which stay under fog to keep your address private.',
      choices: [
        { value: 'hidden', label: 'Share with ends hidden' },
        { value: 'everything', label: 'Preview the whole route', look: 'tinted' },
      ],
    });
    if (choice === 'everything') setShowEverything(true);
    return choice === 'hidden';
  }

  return { style, scheme, setScheme, showEverything, setShowEverything, confirm };
}

export function PictureOptions({ options, disabled }: { options: Options; disabled: boolean }) {
  const { showEverything, setShowEverything, scheme, setScheme } = options;
  return (
    <Section>
      <SwitchRow
        icon={showEverything ? 'eye' : 'shield'}
        tone={showEverything ? 'earned' : 'accent'}
        title="Show everything"
        detail={
          showEverything
            ? 'On: anyone can see where you start.'
            : 'Off: starts and ends stay under fog.'
        }
        on={showEverything}
        onChange={setShowEverything}
        disabled={disabled}
      />
      <SwitchRow
        icon="star"
        tone="info"
        title="Night colours"
        on={scheme === 'dark'}
        onChange={(night) => setScheme(night ? 'dark' : 'light')}
        disabled={disabled}
      />
    </Section>
  );
}
