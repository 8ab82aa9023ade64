import { StyleSheet, View } from 'react-native';
import { circle, row } from '../theme/metrics';
import { usePalette } from '../theme/scheme';
import { Text } from './Text';

type Props = Readonly<{ reachable: boolean; label: string }>;

export function LinkStatus({ reachable, label }: Props) {
  const backgroundColor = usePalette()[reachable ? 'good' : 'secondary'];
  return (
    <View style={styles.status}>
      <View style={[styles.dot, { backgroundColor }]} />
      <Text type="caption" tone="secondary">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ status: { ...row(6), flexShrink: 1 }, dot: circle(8) });
