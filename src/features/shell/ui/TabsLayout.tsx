import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../../design/Icon';
import { Text } from '../../../design/Text';
import { radius, space, useColors } from '../../../design/theme';
import { Touchable } from '../../../design/Touchable';
import { useFeatures, useLive } from '../../../useFeatures';
import { OnboardingScreen } from '../../onboarding/ui/OnboardingScreen';

const TABS = [
  { name: 'index', label: 'Map', icon: 'map' },
  { name: 'walks', label: 'Walks', icon: 'route' },
  { name: 'today', label: 'Today', icon: 'steps' },
  { name: 'explore', label: 'Explore', icon: 'compass' },
  { name: 'settings', label: 'Settings', icon: 'settings' },
] as const;

function TabBar({ state, navigation }: BottomTabBarProps) {
  const colors = useColors();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom - space.s, space.xs);
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { backgroundColor: colors.card, borderColor: colors.separator, paddingBottom },
      ]}
    >
      {TABS.map(({ name, label, icon }) => {
        const selected = state.routes[state.index]?.name === name;
        const color = selected ? 'accent' : 'secondary';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={label}
            aria-selected={selected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={[styles.pill, selected && { backgroundColor: colors.accentSoft }]}>
              <Icon name={icon} color={color} />
            </View>
            <Text variant="caption" color={color} maxFontSizeMultiplier={1.2}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

export function TabsLayout() {
  const { onboarded } = useLive(useFeatures().settings);
  if (!onboarded) return <OnboardingScreen />;
  return (
    <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingTop: 6,
    paddingHorizontal: space.s,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2 },
  pill: { paddingHorizontal: 15, paddingVertical: space.xs, borderRadius: radius.capsule },
});
