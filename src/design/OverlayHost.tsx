import { useSyncExternalStore } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Appear } from './Appear';
import { Icon } from './Icon';
import { openSheet, openToast } from './overlays';
import { Text } from './Text';
import { floating, radius, space, useColors } from './theme';

/** Draws the open sheet and toast above every screen. */
export function OverlayHost() {
  const sheet = useSyncExternalStore(openSheet.subscribe, openSheet.get);
  const toast = useSyncExternalStore(openToast.subscribe, openToast.get);
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <>
      {sheet && (
        <KeyboardAvoidingView
          key={sheet.title}
          behavior="padding"
          role="dialog"
          aria-modal
          aria-label={sheet.title}
          onAccessibilityEscape={sheet.dismiss}
          style={[StyleSheet.absoluteFill, styles.stage, { paddingTop: insets.top + space.xl }]}
        >
          <Appear inPlace style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}>
            {!sheet.form && (
              <Pressable
                role="button"
                aria-label="Close"
                onPress={sheet.dismiss}
                style={styles.fill}
              />
            )}
          </Appear>
          <Appear
            style={[
              styles.sheet,
              {
                backgroundColor: colors.background,
                borderColor: colors.glassEdge,
                marginBottom: Math.max(insets.bottom, space.s),
              },
            ]}
          >
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={styles.content}
            >
              <Text role="heading" variant="title">
                {sheet.title}
              </Text>
              {sheet.content}
            </ScrollView>
          </Appear>
        </KeyboardAvoidingView>
      )}
      {toast && (
        <View style={[styles.toastLane, { top: insets.top + space.s }]}>
          <Appear
            role="alert"
            style={[styles.toast, floating, { backgroundColor: colors[`${toast.tone}Soft`] }]}
          >
            <Icon name={toast.tone === 'danger' ? 'warning' : 'check'} color={toast.tone} />
            <Text variant="label" style={styles.fill}>
              {toast.message}
            </Text>
          </Appear>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  stage: { justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    marginHorizontal: space.s,
    borderRadius: radius.sheet,
    borderWidth: 1,
    overflow: 'hidden',
  },
  content: { gap: space.l, padding: 20 },
  toastLane: { position: 'absolute', left: space.l, right: space.l, pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    padding: space.l,
    borderRadius: radius.card,
  },
});
