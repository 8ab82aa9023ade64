import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { row, SIZE, SPACE } from '../theme/metrics';
import type { Tone } from '../theme/palettes';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export type RowProps = Partial<Omit<TouchableProps, 'children' | 'style'>> &
  Readonly<{
    title: string;
    detail?: string;
    icon?: IconName;
    tone?: Tone;
    leading?: ReactNode;
    trailing?: ReactNode;
  }>;

/** A line of a list or card. With `onPress`, the whole line is the control. */
export function Row({ title, detail, icon, tone, leading, trailing, onPress, ...rest }: RowProps) {
  const content = (
    <>
      {icon ? <Icon name={icon} size={22} tone={tone} /> : leading}
      <View style={styles.words}>
        <Text type="label" tone={rest.disabled ? 'secondary' : tone}>
          {title}
        </Text>
        {detail !== undefined && (
          <Text type="caption" tone="secondary">
            {detail}
          </Text>
        )}
      </View>
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      aria-label={detail ? `${title}, ${detail}` : title}
      {...rest}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { ...row(SPACE.gap), minHeight: SIZE.target }, words: { flex: 1 } });
