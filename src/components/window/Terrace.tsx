import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LightEntry } from '../../domain/entry';
import { SPACE } from '../../theme/metrics';
import { NightSky } from './NightSky';

const WINDOWS_PER_FLOOR = 6;

type Props = Readonly<{
  entries: readonly LightEntry[];
  height: number;
  /** Sky to keep clear above the windows. */
  headroom?: number;
  renderWindow: (entry: LightEntry, size: number) => ReactNode;
}>;

/** Up to twelve windows under the night sky, in reading order, on one floor or two. */
export function Terrace({ entries, height, headroom = 0, renderWindow }: Props) {
  const [width, setWidth] = useState(Infinity);
  const floors = Math.ceil(entries.length / WINDOWS_PER_FLOOR);
  const perFloor = Math.ceil(entries.length / floors);
  const size = Math.floor(
    Math.min((height - headroom - SPACE.gap) / floors, (width - SPACE.gutter) / perFloor),
  );
  return (
    <NightSky
      onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)}
      style={{ height, paddingTop: headroom }}
    >
      {Array.from({ length: floors }, (_, floor) => (
        <View key={floor} style={[styles.floor, { maxWidth: perFloor * size * 1.5 }]}>
          {entries.slice(floor * perFloor, (floor + 1) * perFloor).map((entry) => (
            <View key={entry.light.id}>{renderWindow(entry, size)}</View>
          ))}
        </View>
      ))}
    </NightSky>
  );
}

const styles = StyleSheet.create({
  floor: { width: '100%', flexDirection: 'row', justifyContent: 'space-evenly' },
});
