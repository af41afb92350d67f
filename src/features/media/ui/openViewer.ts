import { router } from 'expo-router';
import type { MediaItem } from '../mediaItem';
import type { Pin } from '../pins';

/** Opens the item among the others of its walk. */
export function viewItem({ walkId, id }: MediaItem) {
  router.push({ pathname: '/photos', params: { walkId, id } });
}

export function viewPin({ cover, count, squares }: Pin) {
  if (count === 1) return viewItem(cover);
  router.push({ pathname: '/photos', params: { squares: JSON.stringify(squares) } });
}
