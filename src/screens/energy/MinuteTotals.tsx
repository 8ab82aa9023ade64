import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import type { EnergyMinutes } from '../../domain/energy';
import { totalMinutes } from '../../domain/history';
import { describeMinutes } from '../../domain/labels';
import { circle, row, SPACE, wrappingRow } from '../../theme/metrics';
import { usePalette } from '../../theme/scheme';
import { SERIES } from './series';

export function MinuteTotals({ readings }: Readonly<{ readings: readonly EnergyMinutes[] }>) {
  const palette = usePalette();
  const totals = totalMinutes(readings);
  return (
    <View style={styles.totals}>
      {SERIES.map(({ label, tone, field }) => (
        <View key={field} role="group" aria-label={`${label} total`} style={styles.total}>
          <View style={styles.key}>
            <View style={[styles.dot, { backgroundColor: palette[tone] }]} />
            <Text type="caption" tone="secondary">
              {label}
            </Text>
          </View>
          <Text type="label">{readings.length > 0 ? describeMinutes(totals[field]) : '—'}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  totals: wrappingRow(SPACE.small),
  total: { flexGrow: 1, minWidth: '30%', alignItems: 'center' },
  key: row(SPACE.tiny),
  dot: circle(10),
});
