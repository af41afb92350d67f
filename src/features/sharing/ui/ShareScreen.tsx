import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';
import { Button } from '../../../design/Button';
import { JobProgress } from '../../../design/Progress';
import { Screen } from '../../../design/Screen';
import { Empty, Loaded } from '../../../design/States';
import { useScheme } from '../../../design/theme';
import { useAction } from '../../../design/useAction';
import { useFeatures, useLive, useStored } from '../../../useFeatures';
import { useWalkMedia } from '../../media/ui/queries';
import { createPen, disposing, type Pen } from './drawing/pen';
import { PORTRAIT } from './drawing/sheet';
import { drawWalkPicture } from './drawing/walkPicture';
import { loadKit } from './loadKit';
import { MediaChooser } from './MediaChooser';
import { PictureOptions, usePictureOptions } from './PictureOptions';
import { Preview } from './Preview';

const EXPORT_SCALE = 1.5;
/** With the route image, that is as many as most messaging apps take at once. */
const TICKED_AT_FIRST = 9;

export function ShareScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { sharing, fallbackTypesetter } = useFeatures();
  const options = usePictureOptions(useScheme());
  const { showEverything, style } = options;
  const progress = useLive(sharing.job.state);
  const query = useStored({
    key: ['sharing', id, showEverything],
    topics: ['walks'],
    read: () => sharing.prepare(id, { showEverything }),
    keepPrevious: true,
  });
  const shared = query.isPlaceholderData ? undefined : query.data;

  const media = useWalkMedia(id).data;
  const [ticks, setTicks] = useState<Record<string, boolean>>({});
  const items = useMemo(() => media?.filter(sharing.canShare) ?? [], [media, sharing]);
  const chosen = useMemo(
    () => items.filter((item, index) => ticks[item.id] ?? index < TICKED_AT_FIRST),
    [items, ticks],
  );

  const draw = useMemo(
    () =>
      shared && media
        ? (pen: Pen, markHidden: boolean) =>
            drawWalkPicture(pen, shared, style, {
              items: chosen,
              loadPhoto: sharing.smallPhoto,
              markHidden,
            })
        : null,
    [shared, media, style, chosen, sharing],
  );
  const drawPreview = useMemo(() => draw && ((pen: Pen) => draw(pen, true)), [draw]);

  const share = useAction(async () => {
    if (!shared || !draw || !(await options.confirm(shared))) return;
    const drawPng = async () =>
      disposing(createPen(await loadKit(fallbackTypesetter), PORTRAIT, EXPORT_SCALE), (pen) =>
        draw(pen, false).then(pen.png),
      );
    await sharing.shareWalk(shared.walk, drawPng, chosen);
  });

  const footer =
    progress.status === 'running' ? (
      <JobProgress label="Preparing to share" progress={progress} onCancel={sharing.job.cancel} />
    ) : (
      <Button icon="share" label="Share walk" onPress={share.run} disabled={!draw || share.busy} />
    );
  return (
    <Screen title="Share" footer={query.data && footer}>
      <Loaded query={query}>
        {(loaded) =>
          loaded ? (
            <>
              <Preview label="Preview of the route image" size={PORTRAIT} draw={drawPreview} />
              {items.length > 0 && (
                <MediaChooser
                  walk={loaded.walk}
                  items={items}
                  chosen={chosen}
                  onToggle={(item) => setTicks({ ...ticks, [item.id]: !chosen.includes(item) })}
                  disabled={share.busy}
                />
              )}
              <PictureOptions options={options} disabled={share.busy} />
            </>
          ) : (
            <Empty icon="route" title="This walk is no longer here" />
          )
        }
      </Loaded>
    </Screen>
  );
}
