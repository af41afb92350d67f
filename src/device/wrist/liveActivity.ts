import type * as Widgets from 'expo-widgets';
import { palettes } from '../../design/palette';
import type { LiveActivity, LiveCard } from '../../services/liveActivity';

const ACTIVE_WALK_URL = 'walkmap://active';

// The Dynamic Island is always black, and the card matches it.
const { card: ground, text, secondary, accent, earned } = palettes.dark;
const colors = { ground, text, secondary, accent, earned };

export const cardProps = (card: LiveCard) => ({ ...card, colors });

export type WalkCardProps = ReturnType<typeof cardProps>;

type Factory = Pick<Widgets.LiveActivityFactory<WalkCardProps>, 'start' | 'getInstances'>;
type Instance = ReturnType<Factory['start']>;

export function liveActivity(factory: Factory): LiveActivity {
  // `getInstances` leaves out a card that the system ended, which lingers for four more hours.
  let started: Instance[] = [];
  const staleDate = ({ staleAt }: LiveCard) => (staleAt === null ? undefined : new Date(staleAt));

  // An instance rejects once its card is gone, which leaves nothing to do.
  async function each(instances: Instance[], call: (instance: Instance) => Promise<void>) {
    await Promise.allSettled(instances.map(call));
  }

  return {
    isShown: () => factory.getInstances().length > 0,
    start(card) {
      started = [factory.start(cardProps(card), ACTIVE_WALK_URL, staleDate(card))];
    },
    update: (card) =>
      each(factory.getInstances(), (shown) => shown.update(cardProps(card), staleDate(card))),
    end: () =>
      each([...started.splice(0), ...factory.getInstances()], (shown) => shown.end('immediate')),
  };
}
