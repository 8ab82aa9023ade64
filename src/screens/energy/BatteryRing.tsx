import Svg, { Circle, Text } from 'react-native-svg';
import type { EnergyReading } from '../../domain/energy';
import { describeBattery } from '../../domain/labels';
import { usePalette } from '../../theme/scheme';
import { TYPE } from '../../theme/type';

const SIZE = 92;
const RING = { r: 42, strokeWidth: 7, fill: 'none' };
const LENGTH = 2 * Math.PI * RING.r;

const centred = ({ fontFamily, fontSize }: typeof TYPE.body) =>
  ({ fontFamily, fontSize, textAnchor: 'middle' }) as const;

export function BatteryRing({ energy }: Readonly<{ energy: EnergyReading | null }>) {
  const palette = usePalette();
  return (
    <Svg width={SIZE} height={SIZE} viewBox={`${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`}>
      <Circle {...RING} stroke={palette.divider} />
      {energy && (
        <Circle
          {...RING}
          stroke={energy.status === 'lowBatteryPause' ? palette.error : palette.good}
          strokeDasharray={[(energy.batteryPct / 100) * LENGTH, LENGTH]}
          strokeLinecap="round"
          transform="rotate(-90)"
        />
      )}
      <Text {...centred(TYPE.title)} y={1} fill={palette.text}>
        {describeBattery(energy?.batteryPct ?? null)}
      </Text>
      <Text {...centred(TYPE.caption)} y={18} fill={palette.secondary}>
        Battery
      </Text>
    </Svg>
  );
}
