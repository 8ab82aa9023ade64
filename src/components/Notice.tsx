import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { RADIUS, SPACE, wrappingRow } from '../theme/metrics';
import { usePalette } from '../theme/scheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TextButton } from './TextButton';

/** What has happened, and what the user can do about it. */
export type Advice = Readonly<{
  icon: IconName;
  title?: string;
  message: string;
  actions?: readonly Readonly<{ label: string; onPress: () => void }>[];
}>;

export function Notice({
  icon,
  title,
  message,
  actions = [],
  tone = 'warning',
}: Advice & Readonly<{ tone?: 'info' | 'warning' }>) {
  const palette = usePalette();
  const colours = { backgroundColor: palette[`${tone}Ground`], borderColor: `${palette[tone]}40` };
  useAnnouncement(title);
  return (
    <View role="status" style={[styles.notice, colours, actions.length > 0 && styles.withActions]}>
      <Icon name={icon} tone={tone} />
      <View style={styles.words}>
        {title !== undefined && (
          <Text type="label" tone={tone}>
            {title}
          </Text>
        )}
        <Text type="caption" tone={tone}>
          {message}
        </Text>
        <View style={styles.actions}>
          {actions.map((action) => (
            <TextButton key={action.label} {...action} tone="text" />
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: SPACE.gap,
    padding: SPACE.gap,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
  withActions: { paddingBottom: 0 },
  words: { flex: 1, justifyContent: 'center' },
  actions: wrappingRow(SPACE.wide),
});
