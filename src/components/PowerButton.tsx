import { circle, SIZE } from '../theme/metrics';
import { FILLS } from '../theme/palettes';
import { themedStyles } from '../theme/scheme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export type Power = Readonly<{
  name: string;
  on: boolean;
  disabled?: boolean;
  onChange: (on: boolean) => void;
}>;

/** On is a filled disc and off an empty ring, so that colour is not the only sign. */
export function PowerButton({ name, on, disabled = false, onChange }: Power) {
  const styles = useStyles();
  const filled = on && !disabled;
  return (
    <Touchable
      role="switch"
      aria-label={`${name} power`}
      aria-checked={on}
      disabled={disabled}
      onPress={() => onChange(!on)}
      style={[styles.button, filled ? styles.on : styles.off, disabled && styles.disabled]}
    >
      <Icon name="power" size={22} tone={filled ? 'onFill' : 'secondary'} />
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  button: circle(SIZE.target),
  on: { backgroundColor: FILLS.on },
  off: { borderWidth: SIZE.outline, borderColor: palette.secondary },
  disabled: { opacity: 0.35 },
}));
