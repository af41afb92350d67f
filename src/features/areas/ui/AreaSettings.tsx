import { router } from 'expo-router';
import { View } from 'react-native';
import { ask } from '../../../design/overlays';
import { Row } from '../../../design/Row';
import { Section } from '../../../design/Section';
import { space } from '../../../design/theme';
import { useAction } from '../../../design/useAction';
import { counted } from '../../../text/format';
import { useFeatures } from '../../../useFeatures';
import { showOnMap } from '../../map/ui/showOnMap';
import { useDayOf } from '../../shell/ui/useDayOf';
import type { Area } from '../areaStore';
import { areaBounds } from '../tileGrid';
import { AreaDownload } from './AreaDownload';
import { useAreas, useUnfinishedArea } from './queries';
import { TILE_CREDIT, useGetArea } from './useGetArea';

const CHOICES = [
  { value: 'show', label: 'Show on map', look: 'tinted' },
  { value: 'refresh', label: 'Refresh', look: 'tinted' },
  { value: 'remove', label: 'Remove', look: 'danger' },
] as const;

export function AreaSettings() {
  const { areas } = useFeatures();
  const dayOf = useDayOf();
  const stored = useAreas().data ?? [];
  const unfinished = useUnfinishedArea();
  const getArea = useGetArea();

  const manage = useAction(async (area: Area) => {
    const choice = await ask({
      title: area.name,
      message:
        'Removing an area keeps your walks and what you collected. Its streets are counted again if you get it back.',
      choices: CHOICES.filter(({ value }) => value !== 'refresh' || !unfinished),
    });
    if (choice === 'show') showOnMap({ sight: areaBounds(area.square) });
    if (choice === 'refresh') getArea.run({ area, refresh: true });
    if (choice === 'remove') await areas.remove(area.square);
  });

  return (
    <Section
      title="Streets and areas"
      footnote={
        stored.length > 0
          ? TILE_CREDIT
          : 'No areas yet. An area is downloaded only when you ask for it.'
      }
    >
      <Row icon="street" title="Missed streets" onPress={() => router.push('/streets')} />
      {stored.map((area) => (
        <Row
          key={area.square}
          icon="layers"
          tone="info"
          title={area.name}
          detail={`${counted(area.places, 'place')} · ${dayOf(area.fetchedAt)}`}
          onPress={() => manage.run(area)}
        />
      ))}
      {unfinished && (
        <View style={{ padding: space.l }}>
          <AreaDownload area={unfinished} />
        </View>
      )}
    </Section>
  );
}
