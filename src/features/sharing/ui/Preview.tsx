import { Canvas, Image, type SkImage } from '@shopify/react-native-skia';
import { useEffect, useState } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { Failure, Loading } from '../../../design/States';
import { radius, useColors } from '../../../design/theme';
import { createJob } from '../../../live/job';
import { useFeatures } from '../../../useFeatures';
import { createPen, disposing, type Pen } from './drawing/pen';
import { loadKit } from './loadKit';

/** The canvas draws a moment after React renders, so a replaced frame must outlive its state. */
const LINGER_MS = 500;

/** A drawing calls `show` for each frame but its last, and `pause` to let the screen respond. */
export type PreviewDrawing = (
  pen: Pen,
  stage: { show: () => void; pause: () => Promise<void> },
) => Promise<void>;

interface Props {
  label: string;
  size: { width: number; height: number };
  /** Lower for a moving picture, which must keep up. */
  maxScale?: number;
  /** Null while what it draws is loading. It runs again whenever it changes. */
  draw: PreviewDrawing | null;
}

export function Preview({ label, size, maxScale = 1, draw }: Props) {
  const colors = useColors();
  const { fallbackTypesetter } = useFeatures();
  const [image, setImage] = useState<SkImage | null>(null);
  const [shownBy, setShownBy] = useState<{ draw: PreviewDrawing } | null>(null);
  const [failure, setFailure] = useState<{ error: unknown } | null>(null);
  const [width, setWidth] = useState(0);
  // In quarters, which keeps the layout's boxes on whole pixels.
  const scale = Math.min(maxScale, Math.ceil((4 * width * PixelRatio.get()) / size.width) / 4);

  useEffect(() => {
    if (!draw || failure || scale === 0) return;
    const job = createJob<void>();
    const source = { draw };
    void job
      .run(async ({ checkpoint, signal }) =>
        disposing(createPen(await loadKit(fallbackTypesetter), size, scale), async (pen) => {
          function show() {
            if (signal.aborted) return;
            setImage(pen.snapshot());
            setShownBy(source);
          }
          await draw(pen, { show, pause: checkpoint });
          show();
        }),
      )
      .then((end) => end.status === 'failed' && setFailure(end));
    return () => void job.cancel();
  }, [draw, size, scale, failure, fallbackTypesetter]);

  useEffect(() => () => void setTimeout(() => image?.dispose(), LINGER_MS), [image]);

  if (failure) return <Failure error={failure.error} onRetry={() => setFailure(null)} />;
  const aspectRatio = size.width / size.height;
  const busy = shownBy?.draw !== draw;
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      aria-busy={busy}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
      // Posters and videos are equally tall, so the controls below stay where they are.
      style={[
        styles.frame,
        { aspectRatio, width: `${aspectRatio * 110}%`, backgroundColor: colors.fill },
      ]}
    >
      {image && (
        <Canvas style={{ width, height: width / aspectRatio, opacity: busy ? 0.4 : 1 }}>
          <Image image={image} width={width} height={width / aspectRatio} />
        </Canvas>
      )}
      <View style={[StyleSheet.absoluteFill, styles.edge, { borderColor: colors.separator }]}>
        {busy && <Loading />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', borderRadius: radius.m, overflow: 'hidden' },
  edge: { borderRadius: radius.m, borderWidth: 1 },
});
