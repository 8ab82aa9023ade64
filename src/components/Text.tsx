import { Text as PlainText, StyleSheet, type TextProps } from 'react-native';
import type { Tone } from '../theme/palettes';
import { usePalette } from '../theme/scheme';
import { TYPE } from '../theme/type';

type Props = TextProps &
  Readonly<{ type?: keyof typeof TYPE; tone?: Tone; centred?: boolean; grow?: boolean }>;

export function Text({ type = 'body', tone = 'text', centred, grow, style, ...rest }: Props) {
  const color = usePalette()[tone];
  return (
    <PlainText
      {...rest}
      style={[styles.base, styles[type], { color }, centred && styles.centred, grow && styles.grow, style]}
    />
  );
}

const styles = StyleSheet.create({
  ...TYPE,
  // A browser shrinks text to fit its row by default, and a phone does not.
  base: { flexShrink: 1, minWidth: 0 },
  centred: { textAlign: 'center' },
  grow: { flexGrow: 1 },
});
