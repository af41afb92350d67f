import { useMemo } from 'react';
import { Row } from '../../../design/Row';
import { Section } from '../../../design/Section';
import { groupBy } from '../../../lists/groupBy';
import { formatCount } from '../../../text/format';
import type { Skipped } from '../scan';
import { ShortList } from './ShortList';

const NAMED = 3;

/** Rare reasons come first: one damaged file matters more than a thousand rides. */
function byReason(skipped: readonly Skipped[]) {
  return [...groupBy(skipped, ({ reason }) => reason)]
    .sort(([, a], [, b]) => a.length - b.length)
    .map(([reason, files]) => {
      const names = [...new Set(files.map(({ file }) => file.slice(file.lastIndexOf('/') + 1)))];
      const others = names.length > NAMED ? ` and ${formatCount(names.length - NAMED)} more` : '';
      return { reason, count: files.length, names: names.slice(0, NAMED).join(', ') + others };
    });
}

export function SkippedFiles({ skipped }: { skipped: readonly Skipped[] }) {
  const groups = useMemo(() => byReason(skipped), [skipped]);
  if (groups.length === 0) return null;
  return (
    <Section title="Skipped">
      <ShortList
        items={groups}
        row={({ reason, count, names }) => (
          <Row
            key={reason}
            title={reason}
            detail={names}
            value={count > 1 ? formatCount(count) : undefined}
          />
        )}
      />
    </Section>
  );
}
