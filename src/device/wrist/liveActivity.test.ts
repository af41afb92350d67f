import { expect, test } from 'vitest';
import { liveActivity } from './liveActivity';

const card: any = { distanceM: 10, staleAt: 5000 };

/** Like expo-widgets, it lists only active cards, and an instance rejects once its card is gone. */
function fakeFactory() {
  const cards = [];
  const factory: any = {
    getInstances: () => cards.filter(({ state }) => state === 'active'),
    start(props, url, staleDate) {
      const change = async (fields) => {
        if (instance.state === 'dismissed') throw new Error('Live Activity not found');
        Object.assign(instance, fields);
      };
      const instance = {
        ...{ props, url, staleDate, state: 'active' },
        update: (props, staleDate) => change({ props, staleDate }),
        end: (policy) => change({ state: policy === 'immediate' ? 'dismissed' : 'ended' }),
      };
      cards.push(instance);
      return instance;
    },
  };
  return { cards, factory };
}

test('a card opens the walk, and is updated and ended by the next launch', async () => {
  const { cards, factory } = fakeFactory();
  liveActivity(factory).start(card);
  expect(cards).toMatchObject([{ url: 'walkmap://active', staleDate: new Date(5000) }]);

  const relaunched = liveActivity(factory);
  await relaunched.update({ ...card, distanceM: 20, staleAt: null });
  await relaunched.end();
  expect(cards).toMatchObject([
    { props: { distanceM: 20 }, staleDate: undefined, state: 'dismissed' },
  ]);
});

test.each(['ended', 'dismissed'])(
  'a card that is already %s leaves the Lock Screen quietly',
  async (state) => {
    const { cards, factory } = fakeFactory();
    const activity = liveActivity(factory);
    activity.start(card);
    cards[0].state = state;
    expect(activity.isShown()).toBe(false);

    await activity.end();
    expect(cards[0].state).toBe('dismissed');
  },
);
