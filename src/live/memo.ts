/** Remembers the latest results by key. A failure is forgotten, so the next call tries again. */
export function createMemo<Key, Value>(capacity: number) {
  const results = new Map<Key, Promise<Value>>();
  return (key: Key, compute: () => Promise<Value>): Promise<Value> => {
    const known = results.get(key);
    if (known) return known;
    if (results.size >= capacity) results.delete(results.keys().next().value as Key);
    const result = compute();
    results.set(key, result);
    result.catch(() => results.delete(key));
    return result;
  };
}
