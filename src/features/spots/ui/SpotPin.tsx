import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Text } from '../../../design/Text';
import { useColors } from '../../../design/theme';
import { SpotPicture } from './SpotPicture';

const DROP = 'M23 55C18 46 2 39 2 23a21 21 0 0 1 42 0C44 39 28 46 23 55Z';

interface Props {
  photoUri?: string | null;
  count?: number;
  onLoad?: () => void;
}

export function SpotPin({ photoUri, count = 1, onLoad }: Props) {
  const colors = useColors();
  return (
    <View>
      <Svg width={46} height={56}>
        <Path d={DROP} fill={colors.route} stroke={colors.routeCasing} strokeWidth={1.5} />
      </Svg>
      {count > 1 ? (
        <View style={[styles.face, { backgroundColor: colors.card }]}>
          <Text variant="label" centred maxFontSizeMultiplier={1}>
            {count > 99 ? '99+' : count}
          </Text>
        </View>
      ) : (
        <SpotPicture uri={photoUri} onLoad={onLoad} style={styles.face} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  face: {
    position: 'absolute',
    left: 6,
    top: 6,
    width: 34,
    height: 34,
    borderRadius: 17,
    justifyContent: 'center',
  },
});
