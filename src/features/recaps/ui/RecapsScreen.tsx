import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Button } from '../../../design/Button';
import { JobProgress } from '../../../design/Progress';
import { Screen } from '../../../design/Screen';
import { Segmented } from '../../../design/Segmented';
import { Empty, Failure } from '../../../design/States';
import { space } from '../../../design/theme';
import { useAction } from '../../../design/useAction';
import { sleep } from '../../../live/sleep';
import { todayOn } from '../../../time/localDate';
import { useFeatures, useLive, useStored } from '../../../useFeatures';
import { ProGate } from '../../pro/ui/ProGate';
import { PORTRAIT } from '../../sharing/ui/drawing/sheet';
import { loadKit } from '../../sharing/ui/loadKit';
import { PictureOptions, usePictureOptions } from '../../sharing/ui/PictureOptions';
import { Preview, type PreviewDrawing } from '../../sharing/ui/Preview';
import { useLatestWalk } from '../../walks/ui/queries';
import type { RecapPeriod } from '../recap';
import { VIDEO } from '../storyboard';
import { exportRecap, type RecapFormat } from './exportRecap';
import { periodName, PeriodPicker } from './PeriodPicker';
import { drawFilm } from './recapFilm';
import { drawRecap, layouts } from './recapSheet';

const periods = [
  { value: 'month', label: 'Month' },
  { value: 'year', label: 'Year' },
] as const;

const formats = [
  { value: 'poster', label: 'Poster' },
  { value: 'video', label: 'Video' },
] as const;

const previews = { poster: { size: PORTRAIT }, video: { size: VIDEO, maxScale: 0.5 } };

/** Shows each frame, and waits out what is left of its time. */
function inRealTime(show: () => void, pause: () => Promise<void>) {
  let due = performance.now();
  return async (moved: boolean) => {
    if (moved) show();
    due = Math.max(due + 1000 / VIDEO.fps, performance.now());
    await sleep(due - performance.now());
    await pause();
  };
}

function Recaps() {
  const { recaps, sharing, clock, fallbackTypesetter } = useFeatures();
  const today = todayOn(clock);
  const latest = useLatestWalk();
  const [period, setPeriod] = useState<RecapPeriod>('month');
  const [format, setFormat] = useState<RecapFormat>('poster');
  const [picked, setPicked] = useState<string | null>(null);
  const date = picked ?? latest.data?.localDate ?? today;
  const options = usePictureOptions('dark');
  const { showEverything, style } = options;
  const progress = useLive(recaps.job.state);

  const query = useStored({
    key: ['recap', periodName(period, date), showEverything],
    topics: ['walks', 'media'],
    read: () => recaps.read(period, date, { showEverything }),
    enabled: !latest.isPending,
  });
  const recap = query.data;
  const subject = useMemo(
    () => (recap?.walks.length ? { ...style, recap, loadPhoto: sharing.smallPhoto } : null),
    [recap, style, sharing],
  );

  const save = useAction(async () => {
    if (subject && (await options.confirm(subject.recap)))
      await exportRecap(recaps, await loadKit(fallbackTypesetter), format, subject);
  });

  // The preview holds still during an export, which needs the processor more.
  const playing = !useReducedMotion() && format === 'video' && !save.busy;
  const draw = useMemo(
    (): PreviewDrawing | null =>
      subject &&
      ((pen, { show, pause }) => {
        const drawing = { ...subject, marked: subject.recap.circles, pause };
        return playing
          ? drawFilm(pen, drawing, inRealTime(show, pause))
          : drawRecap(pen, layouts[format], drawing);
      }),
    [subject, format, playing],
  );

  const name = periodName(period, date);
  return (
    <Screen
      title="Recaps"
      footer={
        progress.status === 'running' ? (
          <JobProgress
            label="Making your recap"
            detail="Keep the app open."
            progress={progress}
            onCancel={recaps.job.cancel}
          />
        ) : (
          <Button
            icon="share"
            label={`Export ${format}`}
            onPress={save.run}
            disabled={!subject || save.busy}
          />
        )
      }
    >
      <View style={styles.choices}>
        <View style={styles.row}>
          <View style={styles.half}>
            <Segmented label="Period" options={periods} value={period} onChange={setPeriod} />
          </View>
          {recaps.canMakeVideo && (
            <View style={styles.half}>
              <Segmented label="Format" options={formats} value={format} onChange={setFormat} />
            </View>
          )}
        </View>
        <PeriodPicker period={period} date={date} today={today} onChange={setPicked} />
      </View>
      {query.isError ? (
        <Failure error={query.error} onRetry={() => void query.refetch()} />
      ) : recap && !subject ? (
        <Empty
          icon="calendar"
          title={`No walks in ${name}`}
          message={`A recap needs at least one finished walk. Take one, or pick another ${period}.`}
        />
      ) : (
        <>
          <Preview
            key={format}
            label={`Preview of the ${format} for ${name}`}
            {...previews[format]}
            draw={draw}
          />
          <PictureOptions options={options} disabled={save.busy} />
        </>
      )}
    </Screen>
  );
}

export function RecapsScreen() {
  return (
    <ProGate feature="recaps">
      <Recaps />
    </ProGate>
  );
}

const styles = StyleSheet.create({
  choices: { gap: space.m },
  row: { flexDirection: 'row', gap: space.s },
  half: { flex: 1 },
});
