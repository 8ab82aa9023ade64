import { circle, SIZE } from '../theme/metrics';
import { themedStyles } from '../theme/scheme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

type Props = TouchableProps & Readonly<{ icon: IconName; label: string }>;

export function IconButton({ icon, label, style, ...rest }: Props) {
  const styles = useStyles();
  return (
    <Touchable {...rest} aria-label={label} style={[styles.button, style]}>
      <Icon name={icon} />
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  button: {
    ...circle(SIZE.target),
    borderWidth: SIZE.outline,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
}));
