import { View } from 'react-native';
import { Button } from '../../../design/Button';
import { showSheet } from '../../../design/overlays';
import { Row } from '../../../design/Row';
import { Section } from '../../../design/Section';
import { space } from '../../../design/theme';
import { useAction } from '../../../design/useAction';
import { MILE_M } from '../../../text/format';
import { useFeatures } from '../../../useFeatures';
import type { AreaRef } from '../areaStore';
import { useDownload } from './useDownload';

export const TILE_CREDIT = '© OpenMapTiles © OpenStreetMap contributors';

/** Says who will be asked and what they learn, and downloads the area if the user agrees. */
export function useGetArea() {
  const { areas, settings } = useFeatures();
  const download = useDownload();
  const roughly = (metres: number) =>
    settings.get().units === 'mi'
      ? `${Math.round(metres / MILE_M)}\u00a0mi`
      : `${Math.round(metres / 1000)}\u00a0km`;

  return useAction(async ({ area, refresh }: { area: AreaRef; refresh?: boolean }) => {
    const { host, areaM, squareM } = areas.disclosure(area);
    const agreed = await showSheet<true>(
      refresh ? 'Refresh this area' : 'Get this area',
      (close) => (
        <>
          <Section footnote={TILE_CREDIT}>
            <Row
              icon="street"
              title={area.name}
              detail={`Streets and places, ${roughly(areaM)} across, kept offline. A few MB, or up to 50 in a big city.`}
            />
            <Row
              icon="shield"
              tone="info"
              title={`From ${host}`}
              detail={`It learns your IP address and which ${roughly(squareM)} square you want, never your exact position or walks.`}
            />
          </Section>
          <View style={{ gap: space.s }}>
            <Button label="Download" icon="download" onPress={() => close(true)} />
            <Button label="Cancel" look="neutral" onPress={() => close(null)} />
          </View>
        </>
      ),
    );
    if (agreed) await download(area);
  });
}
