import { createJob, type Work } from '../../live/job';
import type { SharedFile, ShareSheet } from '../../services/shareSheet';
import type { Eraser } from '../settings/eraser';

/** Makes files with progress and Cancel, and then opens the share sheet on them. */
export function createShareJob({ shareSheet, eraser }: { shareSheet: ShareSheet; eraser: Eraser }) {
  const { state, run, cancel } = createJob<SharedFile[]>();
  eraser.register({ stop: cancel });
  return {
    state,
    cancel,
    async share(make: (work: Work) => Promise<SharedFile[]>) {
      if (state.get().status === 'running') return;
      const end = await run(async (work) => {
        const files = await make(work);
        await work.checkpoint();
        return files;
      });
      if (end.status === 'failed') throw end.error;
      if (end.status === 'done') await shareSheet.share(end.result);
    },
  };
}
