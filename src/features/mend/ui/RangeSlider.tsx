import { useRef, useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { radius, TOUCH, useColors } from '../../../design/theme';
import { markAt, nearerHandle, type Handle, type Mark, type Selection } from '../timeline';
import { Knob } from './Knob';

/** How far a screen reader's swipe moves a handle. The buttons beside it move by one mark. */
const SWIPE = 0.05;

interface Props {
  marks: readonly Mark[];
  selection: Selection;
  describe: (handle: Handle) => { label: string; value: string };
  onMove: (handle: Handle, index: number) => void;
}

export function RangeSlider({ marks, selection, describe, onMove }: Props) {
  const colors = useColors();
  const [length, setLength] = useState(0);
  const drag = useRef<{ handle: Handle; zeroX: number } | null>(null);
  const xOf = (handle: Handle) => marks[selection[handle]]!.position * length;
  const [outer, inner] =
    selection.mode === 'trim' ? [colors.separator, colors.route] : [colors.route, colors.separator];

  function follow({ nativeEvent: { pageX } }: GestureResponderEvent) {
    if (drag.current)
      onMove(drag.current.handle, markAt(marks, (pageX - drag.current.zeroX) / length));
  }

  function grab(event: GestureResponderEvent) {
    const x = event.nativeEvent.locationX - TOUCH / 2;
    const handle = nearerHandle(marks, selection, x / length);
    // A thumb that lands on the knob takes it along from where it is. Elsewhere, the knob comes over.
    const grabbedX = Math.abs(x - xOf(handle)) <= TOUCH / 2 ? xOf(handle) : x;
    drag.current = { handle, zeroX: event.nativeEvent.pageX - grabbedX };
    follow(event);
  }

  function swipe(handle: Handle, direction: 1 | -1) {
    const index = selection[handle];
    const target = markAt(marks, marks[index]!.position + direction * SWIPE);
    onMove(handle, target === index ? index + direction : target);
  }

  return (
    <View
      style={styles.slider}
      onLayout={({ nativeEvent }) => setLength(nativeEvent.layout.width - TOUCH)}
    >
      <View style={[styles.bar, { left: TOUCH / 2, width: length, backgroundColor: outer }]} />
      <View
        style={[
          styles.bar,
          { left: TOUCH / 2 + xOf('from'), width: xOf('to') - xOf('from'), backgroundColor: inner },
        ]}
      />
      {(['from', 'to'] as const).map((handle) => (
        <View
          key={handle}
          accessible
          role="slider"
          aria-label={describe(handle).label}
          aria-valuemin={0}
          aria-valuemax={marks.length - 1}
          aria-valuenow={selection[handle]}
          aria-valuetext={describe(handle).value}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent }) =>
            swipe(handle, nativeEvent.actionName === 'increment' ? 1 : -1)
          }
          style={[styles.handle, { left: xOf(handle) }]}
        >
          <Knob handle={handle} />
        </View>
      ))}
      {/* One surface over it all, so that every touch is measured from the slider's edge. */}
      <View
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={grab}
        onResponderMove={follow}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: TOUCH + 8, justifyContent: 'center', userSelect: 'none' },
  bar: { position: 'absolute', height: 8, borderRadius: radius.capsule },
  handle: { position: 'absolute' },
});
