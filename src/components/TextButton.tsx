import { StyleSheet } from 'react-native';
import { CENTRED, SIZE } from '../theme/metrics';
import type { Tone } from '../theme/palettes';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type Props = Omit<TouchableProps, 'style'> & Readonly<{ label: string; tone?: Tone }>;

export function TextButton({ label, tone = 'link', ...rest }: Props) {
  return (
    <Touchable {...rest} style={styles.button}>
      <Text type="label" tone={tone}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { ...CENTRED, minWidth: SIZE.target, minHeight: SIZE.target, maxWidth: '100%' },
});
