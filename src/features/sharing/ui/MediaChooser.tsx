import { FlatList, StyleSheet, View } from 'react-native';
import { Icon } from '../../../design/Icon';
import { Section } from '../../../design/Section';
import { space, useColors } from '../../../design/theme';
import { Touchable } from '../../../design/Touchable';
import type { MediaItem } from '../../media/mediaItem';
import { Thumbnail } from '../../media/ui/Thumbnail';
import { itemLabel } from '../../media/ui/WalkPhotos';
import type { Walk } from '../../walks/walk';

interface Props {
  walk: Walk;
  items: readonly MediaItem[];
  chosen: readonly MediaItem[];
  onToggle: (item: MediaItem) => void;
  disabled: boolean;
}

export function MediaChooser({ walk, items, chosen, onToggle, disabled }: Props) {
  const colors = useColors();
  return (
    <Section footnote="Ticked photos and videos are sent as copies that carry no position.">
      <FlatList
        horizontal
        data={items}
        initialNumToRender={6}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.row}
        renderItem={({ item }) => {
          const ticked = chosen.includes(item);
          return (
            <Touchable
              role="checkbox"
              aria-checked={ticked}
              aria-label={itemLabel(item, walk)}
              onPress={() => onToggle(item)}
              disabled={disabled}
            >
              <Thumbnail item={item} size={76} />
              <View
                style={[
                  styles.tick,
                  {
                    borderColor: colors.card,
                    backgroundColor: ticked ? colors.accent : colors.scrim,
                  },
                ]}
              >
                {ticked && <Icon name="check" size={14} color="onAccent" />}
              </View>
            </Touchable>
          );
        }}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.s, padding: space.s },
  tick: {
    position: 'absolute',
    right: 5,
    bottom: 5,
    width: 24,
    height: 24,
    borderRadius: 12,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
