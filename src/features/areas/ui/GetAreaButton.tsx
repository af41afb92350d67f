import { View } from 'react-native';
import { Button } from '../../../design/Button';
import type { LatLon } from '../../../geo/coordinates';
import { AreaDownload } from './AreaDownload';
import { useAreaAt, useUnfinishedArea } from './queries';
import { useGetArea } from './useGetArea';

/** Offers the area around a point, then shows its download. Nothing once that area is stored. */
export function GetAreaButton({ point }: { point: LatLon }) {
  const here = useAreaAt(point).data;
  const unfinished = useUnfinishedArea();
  const getArea = useGetArea();
  if (!here || here.stored) return null;
  if (!unfinished)
    return (
      <Button
        label="Get this area"
        icon="download"
        look="tinted"
        onPress={() => getArea.run(here)}
      />
    );
  return (
    <View style={{ minWidth: 230 }}>
      <AreaDownload area={unfinished} />
    </View>
  );
}
