import type { Database } from '../../db/database';
import { readMark, writeMark } from '../../db/marks';
import { createQueue } from '../../live/queue';
import { readWhole, writeWhole, type Files } from '../../services/files';
import type { System } from '../../services/system';
import type { SpotDraft } from './spot';

/** `photoUri` only tells whether the photo has changed, since a URI ends with its launch. */
type Stored = SpotDraft & { photoRef: string | null };

const markOf = (spotId: string | null) => `spotDraft ${spotId ?? 'new'}`;

/**
 * What an editor holds and hasn't saved, by spot, or under null for a new one. The system may end
 * the app while the camera is open or the phone is in a pocket.
 */
export function createSpotDrafts(deps: { db: Database; files: Files; system: System }) {
  const { db, files, system } = deps;
  const inTurn = createQueue();

  async function copyOf(photoUri: string | null) {
    if (!photoUri) return null;
    const name = `spot-draft-${system.randomUuid()}.jpg`;
    await writeWhole(files, 'kept', name, await readWhole(files, photoUri));
    return name;
  }

  const uriOf = async (stored: Stored | null) =>
    stored?.photoRef ? files.uriOf('kept', stored.photoRef) : null;

  return {
    read: (spotId: string | null) =>
      inTurn(async (): Promise<SpotDraft | null> => {
        const stored = await readMark<Stored>(db, markOf(spotId));
        return stored && { ...stored, photoUri: await uriOf(stored) };
      }),
    /** A null draft drops what was kept. */
    keep: (spotId: string | null, draft: SpotDraft | null) =>
      inTurn(async () => {
        const before = await readMark<Stored>(db, markOf(spotId));
        if (!before && !draft) return;
        const photoUri = draft?.photoUri ?? null;
        const samePhoto = before && [before.photoUri, await uriOf(before)].includes(photoUri);
        const photoRef = samePhoto ? before.photoRef : await copyOf(photoUri);
        await writeMark(db, markOf(spotId), draft && { ...draft, photoRef });
        if (before?.photoRef && !samePhoto) await files.remove('kept', before.photoRef);
      }),
  };
}
