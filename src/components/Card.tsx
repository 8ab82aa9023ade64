import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { RADIUS, row, SIZE, SPACE, wrappingRow } from '../theme/metrics';
import { themedStyles } from '../theme/scheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type Props = ViewProps & Readonly<{ title?: string; icon?: IconName; aside?: ReactNode }>;

export function Card({ title, icon, aside, style, children, ...rest }: Props) {
  const styles = useStyles();
  return (
    <View {...rest} style={[styles.card, style]}>
      {title !== undefined && (
        <View style={styles.header}>
          <View style={styles.title}>
            {icon && <Icon name={icon} />}
            <Text type="heading" role="heading">
              {title}
            </Text>
          </View>
          {aside}
        </View>
      )}
      {children}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    gap: SPACE.gap,
    padding: SPACE.gap,
    borderRadius: RADIUS.card,
    borderWidth: SIZE.outline,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  header: { ...wrappingRow(SPACE.small), justifyContent: 'space-between' },
  title: { ...row(SPACE.small), flexShrink: 1 },
}));
