import { StyleSheet, View } from 'react-native';
import { SPACE, wrappingRow } from '../theme/metrics';
import { Text } from './Text';

export function Fact({ label, value }: Readonly<{ label: string; value: string }>) {
  return (
    <View style={styles.fact}>
      <Text tone="secondary">{label}</Text>
      <Text type="label" selectable>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: { ...wrappingRow(SPACE.gap), justifyContent: 'space-between', paddingVertical: 6 },
});
