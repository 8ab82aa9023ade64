import { StyleSheet, View } from 'react-native';
import { RADIUS, row, SPACE } from '../theme/metrics';
import { usePalette } from '../theme/scheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export type BadgeProps = Readonly<{ label: string; tone?: 'info' | 'warning'; icon?: IconName }>;

export function Badge({ label, tone = 'info', icon }: BadgeProps) {
  return (
    <View style={[styles.badge, { backgroundColor: usePalette()[`${tone}Ground`] }]}>
      {icon && <Icon name={icon} size={13} tone={tone} />}
      <Text type="tag" tone={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    ...row(SPACE.tiny),
    maxWidth: '100%',
    paddingHorizontal: SPACE.small,
    paddingVertical: 1.5,
    borderRadius: RADIUS.card,
  },
});
