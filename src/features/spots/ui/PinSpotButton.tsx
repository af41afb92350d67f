import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../design/Button';
import { IconTile } from '../../../design/Icon';
import { useIsPro } from '../../pro/ui/useIsPro';

export function PinSpotButton() {
  const isPro = useIsPro();
  return (
    <View>
      <IconButton
        glass
        icon="pin"
        label={isPro ? 'Pin spot' : 'Pin spot, locked'}
        onPress={() => router.push('/spot/new')}
      />
      {!isPro && (
        <View style={styles.lock}>
          <IconTile name="lock" tone="earned" size={18} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  lock: { position: 'absolute', top: -3, right: -3, pointerEvents: 'none' },
});
