import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../design/Icon';
import { TOUCH, useColors } from '../../../design/theme';

export function HomePin() {
  const { missedStreet, card } = useColors();
  return (
    <View style={[styles.centred, styles.target]}>
      <View
        style={[styles.centred, styles.pin, { backgroundColor: missedStreet, borderColor: card }]}
      >
        <Icon name="home" size={16} color="card" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
  target: { width: TOUCH, height: TOUCH },
  pin: { width: 32, height: 32, borderRadius: 16, borderWidth: 2 },
});
