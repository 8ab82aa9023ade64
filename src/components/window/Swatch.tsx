import { StyleSheet, View } from 'react-native';
import type { LightEntry } from '../../domain/entry';
import { NIGHT } from '../../theme/art';
import { CENTRED, RADIUS } from '../../theme/metrics';
import { StillWindow } from './StillWindow';

export function Swatch({ entry, size }: Readonly<{ entry: LightEntry; size: number }>) {
  return (
    <View style={[styles.swatch, { width: size, height: size }]}>
      <StillWindow entry={entry} size={size * 0.8} />
    </View>
  );
}

const styles = StyleSheet.create({
  swatch: { ...CENTRED, borderRadius: RADIUS.tile, overflow: 'hidden', backgroundColor: NIGHT.wall },
});
