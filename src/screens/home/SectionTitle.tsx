import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { SPACE, wrappingRow } from '../../theme/metrics';

export function SectionTitle({ title, children }: Readonly<{ title: string; children: ReactNode }>) {
  return (
    <View style={[styles.line, !children && styles.alone]}>
      <Text type="heading" role="heading">
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { ...wrappingRow(SPACE.gap), justifyContent: 'space-between' },
  alone: { paddingBottom: SPACE.gap },
});
