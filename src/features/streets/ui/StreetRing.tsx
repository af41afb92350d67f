import { Icon } from '../../../design/Icon';
import type { IconName } from '../../../design/iconPaths';
import { withAlpha } from '../../../design/palette';
import { Ring } from '../../../design/Ring';
import { useColors } from '../../../design/theme';

interface Props {
  fraction: number;
  icon: IconName;
  size?: number;
}

/** Green for what is walked, on the violet of what is missed. The words beside it say the same. */
export function StreetRing({ fraction, icon, size = 36 }: Props) {
  const track = withAlpha(useColors().missedStreet, 0.25);
  const done = fraction >= 1;
  return (
    <Ring fraction={fraction} size={size} thickness={size / 10} track={track}>
      <Icon
        name={done ? 'check' : icon}
        size={size * 0.45}
        color={done ? 'accent' : 'missedStreet'}
      />
    </Ring>
  );
}
