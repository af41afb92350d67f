import { onTestFinished } from 'vitest';
import { createWalker, type Walker, type WalkerOptions } from '../../dev/stand-ins/node/walker';

export { shifted } from '../../dev/stand-ins/town/paths';
export * from '../../dev/stand-ins/node/paths';

export type TestWalker = Walker;

/** Call it inside a test: the phone is thrown away when that test ends. */
export async function createTestWalker(options?: WalkerOptions): Promise<TestWalker> {
  const walker = await createWalker(options);
  onTestFinished(walker.dispose);
  return walker;
}
