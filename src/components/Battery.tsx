import { StyleSheet, View } from 'react-native';
import { describeBattery } from '../domain/labels';
import { row, SPACE } from '../theme/metrics';
import { Icon } from './Icon';
import { Text } from './Text';

export function Battery({ pct }: Readonly<{ pct: number | null }>) {
  const icon = pct === null || pct < 20 ? 'battery-dead' : pct < 70 ? 'battery-half' : 'battery-full';
  return (
    <View style={styles.battery}>
      <Icon name={icon} size={16} tone="secondary" />
      <Text type="caption" tone="secondary">
        {describeBattery(pct)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ battery: row(SPACE.tiny) });
