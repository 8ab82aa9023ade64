import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import type { Gradient } from '../theme/art';
import { RADIUS, SIZE, SPACE } from '../theme/metrics';
import { themedStyles } from '../theme/scheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const ICON = 16;

type Props = TouchableProps &
  Readonly<{ label: string; gradient: Gradient; ticked: boolean; icon?: IconName }>;

export function Tile({ label, gradient, ticked, icon, style, ...rest }: Props) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} {...rest} style={[styles.tile, { backgroundColor: gradient[0] }, style]}>
      <LinearGradient colors={gradient} start={[0, 0]} end={[1, 1]} style={StyleSheet.absoluteFill} />
      <View style={[StyleSheet.absoluteFill, ticked && styles.ring]} />
      <View style={styles.icons}>
        <View>{icon && <Icon name={icon} size={ICON} tone="onFill" />}</View>
        {ticked && <Icon name="checkmark-circle" size={ICON} tone="onFill" />}
      </View>
      <Text type="tag" tone="onFill">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  tile: {
    justifyContent: 'space-between',
    minHeight: SIZE.button,
    padding: SPACE.small,
    borderRadius: RADIUS.tile,
    overflow: 'hidden',
  },
  ring: { borderRadius: RADIUS.tile, borderWidth: 3, borderColor: palette.link },
  icons: { flexDirection: 'row', justifyContent: 'space-between', height: ICON },
}));
