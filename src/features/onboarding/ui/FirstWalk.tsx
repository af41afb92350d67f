import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, G, Mask, Path, Rect } from 'react-native-svg';
import { iconPaths, type IconName } from '../../../design/iconPaths';
import { useColors } from '../../../design/theme';
import { useSvgId } from '../../../design/useSvgId';

const AVENUES = [-210, -150, -90, -30, 30, 90, 150, 210, 270, 330, 390, 450, 510];
const STREETS = AVENUES.map((at) => `M${at} -240V600M-240 ${at}H600`).join('');
const BLOCKS = AVENUES.flatMap((x, column) =>
  AVENUES.map((y, row) =>
    (column + 2 * row) % 3
      ? `M${x + 13} ${y + 13}h34v12h-34zm0 21h13v13h-13zm22 0h12v13h-12z`
      : `M${x + 13} ${y + 13}h12v34h-12zm21 0h13v20h-13z`,
  ),
).join('');
const RIVER =
  'M-240 30C-60 150 40 150 110 60S220-40 260-240M120 600C150 380 200 310 270 270S480 240 600 150';
const LEGS = [
  { path: 'M30 210h60V90', x: 90, y: 90 },
  { path: 'h60v60', x: 150, y: 150 },
  { path: 'v60h60', x: 210, y: 210 },
  { path: 'h60V90', x: 270, y: 90 },
];
const EVERYWHERE = { x: -240, y: -240, width: 840, height: 840 };

/** A town under fog, with one leg of a walk cleared for each icon. */
export function FirstWalk({ icons }: { icons: readonly IconName[] }) {
  const colors = useColors();
  const maskId = useSvgId();
  const legs = LEGS.slice(0, icons.length);
  const trail = legs.map(({ path }) => path).join('');
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 20 330 270"
      preserveAspectRatio="xMidYMid meet"
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <Mask id={maskId} maskUnits="userSpaceOnUse" {...EVERYWHERE}>
          <Rect {...EVERYWHERE} fill="white" />
          <G fill="none" stroke="black" strokeLinecap="round" strokeLinejoin="round">
            {[92, 84, 76, 68, 60, 52].map((band) => (
              <Path key={band} d={trail} strokeWidth={band} opacity={(104 - band) / 70} />
            ))}
          </G>
        </Mask>
      </Defs>
      <G transform="rotate(-8 165 155)" fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Rect {...EVERYWHERE} fill={colors.ground} />
        <Path d={BLOCKS} fill={colors.building} stroke={colors.building} strokeWidth={4} />
        <Rect x={150} y={90} width={120} height={60} fill={colors.park} />
        <Rect x={30} y={150} width={60} height={60} fill={colors.park} />
        <Path d={RIVER} stroke={colors.park} strokeWidth={56} />
        <Path d={RIVER} stroke={colors.water} strokeWidth={30} />
        <Path d={STREETS} stroke={colors.streetEdge} strokeWidth={10} opacity={0.5} />
        <Path d={STREETS} stroke={colors.street} strokeWidth={8} />
        <Rect {...EVERYWHERE} fill={colors.fog} opacity={0.86} mask={`url(#${maskId})`} />
        <Path d={trail} stroke={colors.routeCasing} strokeWidth={9} />
        <Path d={trail} stroke={colors.route} strokeWidth={5} />
        {legs.map(({ x, y }, index) => {
          const current = index === legs.length - 1;
          return (
            <G
              key={index}
              transform={`translate(${x} ${y}) rotate(8) scale(${current ? 1.15 : 0.7})`}
            >
              <Circle
                r={22}
                fill={current ? colors.accent : colors.card}
                stroke={colors.card}
                strokeWidth={3}
              />
              <Path
                d={iconPaths[icons[index] ?? 'pin']}
                transform="translate(-12 -12)"
                stroke={current ? colors.onAccent : colors.accent}
                strokeWidth={2}
              />
            </G>
          );
        })}
      </G>
    </Svg>
  );
}
