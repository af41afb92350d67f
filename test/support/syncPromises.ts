import assert from 'node:assert/strict';
import type { Walk } from '../../src/features/walks/walk';

const ERASURES = ['erase here', 'erase everywhere', 'follow erasure'] as const;

export interface Deed {
  phone: number;
  did:
    | 'record'
    | 'import'
    | 'revive'
    | 'restore'
    | 'rename'
    | 'trim'
    | 'delete'
    | 'upload'
    | 'keep'
    | (typeof ERASURES)[number];
  id?: string;
  /** The title that a rename wrote over. */
  replaced?: string | null;
  done: boolean;
}

/** What users may rely on, judged from what they did and with no knowledge of how sync works. */
export function checkPromises(deeds: Deed[], final: Walk[]) {
  const outingOf = (id?: string) => id?.split('/')[0];
  const walkOf = (id?: string) => final.find((walk) => walk.id === id);
  const copiesOf = (id?: string) => final.filter((walk) => outingOf(walk.id) === outingOf(id));
  const tried = (did: Deed['did'], id?: string) =>
    deeds.filter((deed) => deed.did === did && outingOf(deed.id) === outingOf(id));
  const since = (deed: Deed) => deeds.slice(deeds.indexOf(deed) + 1);
  const [firstErasure] = tried('erase everywhere');

  for (const { id, title, cuts } of final)
    assert(title || cuts.length > 0 || copiesOf(id).length === 1, `${id} counts twice.`);

  for (const deed of deeds.filter(({ done }) => done)) {
    const { phone, did, id } = deed;
    const deletions = tried('delete', id).length;
    if (did === 'upload' && !firstErasure && deletions === 0)
      assert(copiesOf(id)[0], `${id} was lost from iCloud.`);
    if (since(deed).some((later) => later.phone === phone && ERASURES.includes(later.did as never)))
      continue;

    if (did === 'delete' && tried('revive', id).length + tried('restore', id).length === 0)
      assert(!walkOf(id), `${id} came back.`);
    if (did === 'revive' && deletions === 1) assert(copiesOf(id)[0], `${id} was deleted again.`);
    if (!id || deletions > 0) continue;
    assert(copiesOf(id)[0], `${id} was lost.`);
    if (did === 'rename')
      assert.notEqual(walkOf(id)!.title, deed.replaced, `A rename of ${id} was undone.`);
    if (did === 'trim') assert.equal(walkOf(id)!.cuts.length, 1, `A trim of ${id} was undone.`);
  }

  if (!firstErasure?.done || since(firstErasure).some(({ did }) => did === 'keep')) return;
  for (const { did, id } of deeds.slice(0, deeds.indexOf(firstErasure)))
    if (did === 'upload' && tried('record', id).length > 0 && tried('restore', id).length === 0)
      assert(!walkOf(id), `${id} outlived Delete all data.`);
}
