import { useState, type ReactNode } from 'react';
import { Icon } from '../../../design/Icon';
import { Row } from '../../../design/Row';
import { formatCount } from '../../../text/format';

const AT_FIRST = 6;
const MORE = 30;

/** The first few rows of a card, so that thousands of walks don't bury the cards below. */
export function ShortList<T>({ items, row }: { items: readonly T[]; row: (item: T) => ReactNode }) {
  const [shown, setShown] = useState(AT_FIRST);
  const hidden = items.length - shown;
  if (hidden <= 1) return items.map(row);
  return (
    <>
      {items.slice(0, shown).map(row)}
      <Row
        title="Show more"
        value={formatCount(hidden)}
        trailing={<Icon name="down" size={14} color="secondary" />}
        onPress={() => setShown(shown + MORE)}
      />
    </>
  );
}
