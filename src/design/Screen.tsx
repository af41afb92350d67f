import { router } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './Button';
import { Text } from './Text';
import { space, TOUCH, useColors } from './theme';

/** A screen opened by a link has nothing behind it, so it leads to the Map. */
export function goBack() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

interface Props {
  title: string;
  /** A tab has a large title and no Back button. */
  tab?: boolean;
  /** False for content that scrolls by itself or must not, such as a long list or a map. */
  scroll?: boolean;
  onBack?: () => void;
  action?: ReactNode;
  /** Stays in view below the content, and above the keyboard. */
  footer?: ReactNode;
}

export function Screen({
  title,
  tab,
  scroll = true,
  onBack = goBack,
  action,
  footer,
  children,
}: PropsWithChildren<Props>) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const homeBar = tab ? 0 : insets.bottom;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.background, paddingTop: insets.top }]}
    >
      <View style={styles.header}>
        {!tab && <IconButton icon="back" label="Back" onPress={onBack} />}
        <Text
          role="heading"
          variant={tab ? 'largeTitle' : 'headline'}
          centred={!tab}
          numberOfLines={1}
          style={styles.fill}
        >
          {title}
        </Text>
        <View style={styles.action}>{action}</View>
      </View>
      {scroll ? (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            { paddingBottom: space.xl + (footer ? 0 : homeBar) },
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer && (
        <View style={[styles.footer, { paddingBottom: Math.max(homeBar, space.m) }]}>{footer}</View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
  },
  action: { minWidth: TOUCH, minHeight: TOUCH, flexDirection: 'row', gap: space.s },
  content: { flexGrow: 1, gap: 20, paddingHorizontal: space.l, paddingTop: space.s },
  footer: { gap: space.s, paddingHorizontal: space.l, paddingTop: space.m },
});
