import { RADIUS, row, SIZE, SPACE } from '../theme/metrics';
import { FILLS, type Tone } from '../theme/palettes';
import { themedStyles } from '../theme/scheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const TONES = { primary: 'onFill', danger: 'onFill', outline: 'text', caution: 'error' } satisfies Record<
  string,
  Tone
>;

type Props = TouchableProps & Readonly<{ label: string; icon?: IconName; kind?: keyof typeof TONES }>;

export function Button({ label, icon, kind = 'primary', style, ...rest }: Props) {
  const styles = useStyles();
  const tone = rest.disabled ? 'secondaryOnInset' : TONES[kind];
  return (
    <Touchable
      aria-label={label}
      {...rest}
      style={[styles.button, styles[rest.disabled ? 'disabled' : kind], style]}
    >
      {icon && <Icon name={icon} tone={tone} />}
      <Text type="heading" tone={tone} centred>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  button: {
    ...row(SPACE.small),
    justifyContent: 'center',
    minHeight: SIZE.button,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.tiny,
    borderRadius: RADIUS.card,
    borderWidth: SIZE.outline,
    borderColor: palette.outline,
  },
  primary: { backgroundColor: FILLS.accent },
  danger: { backgroundColor: FILLS.danger },
  outline: { backgroundColor: palette.card },
  caution: { backgroundColor: palette.card },
  disabled: { backgroundColor: palette.inset, borderColor: palette.divider },
}));
