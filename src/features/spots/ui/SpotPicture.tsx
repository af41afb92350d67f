import { Image } from 'expo-image';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '../../../design/Icon';
import { useColors } from '../../../design/theme';

interface Props {
  uri: string | null | undefined;
  style: StyleProp<ViewStyle>;
  iconSize?: number;
  onLoad?: () => void;
}

/** A spot's photo, or a star where it has none. */
export function SpotPicture({ uri, style, iconSize = 20, onLoad }: Props) {
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: useColors().earnedSoft }, style]}>
      {uri ? (
        <Image
          testID="spot-photo"
          source={{ uri }}
          alt=""
          accessibilityLabel=""
          // A copy in the library’s disk cache would outlive “Delete all data”.
          cachePolicy="memory"
          onDisplay={onLoad}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name="star" size={iconSize} color="route" filled />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
