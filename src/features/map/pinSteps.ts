const ADDED_A_STEP = 3;
const REMOVED_A_STEP = 16;

/** The next set of pins on the way to those wanted. The last step gives `wanted` itself. */
export function stepTowards<Pin extends { id: string }>(
  shown: readonly Pin[],
  wanted: readonly Pin[],
): readonly Pin[] {
  const missingFrom = (pins: readonly Pin[]) => {
    const ids = new Set(pins.map(({ id }) => id));
    return ({ id }: Pin) => !ids.has(id);
  };
  const waiting = wanted.filter(missingFrom(shown)).slice(ADDED_A_STEP);
  const leaving = shown.filter(missingFrom(wanted)).slice(REMOVED_A_STEP);
  if (waiting.length === 0 && leaving.length === 0) return wanted;
  return [...leaving, ...wanted.filter(missingFrom(waiting))];
}
