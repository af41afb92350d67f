import { Stack, useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '../../../design/Button';
import { ask, toast } from '../../../design/overlays';
import { goBack, Screen } from '../../../design/Screen';
import { Segmented } from '../../../design/Segmented';
import { Empty, Loaded } from '../../../design/States';
import { space } from '../../../design/theme';
import { useAction } from '../../../design/useAction';
import { formatDistance, formatDuration, formatTime } from '../../../text/format';
import { useFeatures, useLive, useStored } from '../../../useFeatures';
import type { Walk } from '../../walks/walk';
import {
  effectOf,
  firstSelection,
  markNear,
  moved,
  nearerHandle,
  timelineOf,
  type Handle,
  type Mark,
} from '../timeline';
import { MendMap } from './MendMap';
import { RangeSlider } from './RangeSlider';
import { Stepper } from './Stepper';

const TITLE = 'Trim or cut';
const MODES = [
  { value: 'trim', label: 'Trim ends' },
  { value: 'cut', label: 'Cut a stretch' },
] as const;
const LABELS = { trim: { from: 'Start', to: 'End' }, cut: { from: 'Cut from', to: 'Cut to' } };
const CUTS_LISTED = 4;

function UndoButton({ walk: { id, cuts, utcOffsetMin } }: { walk: Walk }) {
  const { walks } = useFeatures();
  const undo = useAction(async () => {
    const latest = cuts.length > 1 ? cuts.slice(-CUTS_LISTED) : [];
    const remaining = await ask({
      title: 'Undo cuts',
      message: 'The recording is still whole, so what was removed can come back.',
      choices: [
        { value: [], label: 'Restore the whole walk' },
        ...latest.map((cut) => ({
          value: cuts.filter((other) => other !== cut),
          label: `Restore ${formatDuration((cut.endedAt - cut.startedAt) / 1000)} from ${formatTime(cut.startedAt, utcOffsetMin)}`,
          look: 'tinted' as const,
        })),
      ],
    });
    if (!remaining) return;
    await walks.setCuts(id, [...remaining]);
    toast('Restored');
  });
  if (cuts.length === 0) return null;
  return <IconButton icon="undo" label="Undo cuts" onPress={undo.run} />;
}

function Editor({ walk, marks }: { walk: Walk; marks: readonly Mark[] }) {
  const { walks, settings } = useFeatures();
  const { units } = useLive(settings);
  const [selection, setSelection] = useState(() => firstSelection(marks, 'trim'));
  const { kept, removed, cuts } = useMemo(
    () => effectOf(walk, marks, selection),
    [walk, marks, selection],
  );

  const move = (handle: Handle, index: number) =>
    setSelection((old) => moved(marks, old, handle, index));
  const labelOf = (handle: Handle) => LABELS[selection.mode][handle];
  const timeOf = (handle: Handle) => formatTime(marks[selection[handle]]!.t, walk.utcOffsetMin);
  const describe = (handle: Handle) => ({
    label: labelOf(handle),
    value: `${timeOf(handle)}, after ${formatDistance(marks[selection[handle]]!.metres, units)}`,
  });

  const save = useAction(async () => {
    await walks.setCuts(walk.id, [...walk.cuts, ...cuts]);
    goBack();
  });

  function caption() {
    if (cuts.length === 0) return 'Slide A or B, or tap the route';
    if (kept.seconds === 0) return 'That would leave nothing';
    return `Removes ${formatDistance(removed.metres, units)} · ${formatDuration(removed.seconds)}`;
  }

  return (
    <Screen
      title={TITLE}
      scroll={false}
      action={<UndoButton walk={walk} />}
      footer={
        <>
          <Segmented
            label="What to remove"
            options={MODES}
            value={selection.mode}
            onChange={(mode) =>
              mode !== selection.mode && setSelection(firstSelection(marks, mode))
            }
          />
          <RangeSlider marks={marks} selection={selection} describe={describe} onMove={move} />
          <View style={styles.steppers}>
            {(['from', 'to'] as const).map((handle) => (
              <Stepper
                key={handle}
                label={labelOf(handle)}
                value={timeOf(handle)}
                onStep={(step) => move(handle, selection[handle] + step)}
              />
            ))}
          </View>
          <Button
            label="Save"
            disabled={cuts.length === 0 || kept.seconds === 0}
            busy={save.busy}
            onPress={save.run}
          />
        </>
      }
    >
      {/* Sliding the left handle would otherwise swipe the screen away. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <MendMap
        {...{ marks, selection, labelOf }}
        kept={kept.paths}
        removed={removed.paths}
        caption={caption()}
        onPress={(tap) => {
          const index = markNear(marks, selection, tap);
          move(nearerHandle(marks, selection, marks[index]!.position), index);
        }}
      />
    </Screen>
  );
}

export function MendScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { walks } = useFeatures();
  const query = useStored({
    key: ['walks', 'timeline', id],
    topics: ['walks'],
    async read() {
      const walk = await walks.get(id);
      return walk && { walk, marks: timelineOf(await walks.route(id), walk.cuts) };
    },
  });
  const { data } = query;
  // The handles are indexes of marks, so they start afresh when the marks change.
  if (data && data.marks.length > 2)
    return <Editor key={JSON.stringify([data.walk.cuts, data.marks.length])} {...data} />;
  return (
    <Screen title={TITLE} action={data && <UndoButton walk={data.walk} />}>
      <Loaded query={query}>
        {(found) => (
          <Empty
            icon="scissors"
            title="Nothing to trim"
            message={found ? 'This walk has too little route.' : 'This walk has been deleted.'}
          >
            <Button label="Go back" look="tinted" small onPress={goBack} />
          </Empty>
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  steppers: { flexDirection: 'row', gap: space.s, marginBottom: space.xs },
});
