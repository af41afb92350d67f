import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../design/Icon';
import { TOUCH, useColors } from '../../../design/theme';

/** It stands on its point, so that a walker who is at home stays in sight. */
export function HomePin() {
  const { missedStreet: backgroundColor, card } = useColors();
  return (
    <View style={styles.target}>
      <View style={[styles.head, { backgroundColor, borderColor: card }]}>
        <Icon name="home" size={16} color="card" />
      </View>
      <View style={[styles.stem, { backgroundColor }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  target: { width: TOUCH, height: TOUCH, alignItems: 'center' },
  head: {
    width: 32,
    height: 32,
    borderRadius: 16,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  stem: { flex: 1, width: 3, marginTop: -3, borderRadius: 1.5 },
});
