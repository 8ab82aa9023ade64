import { View } from 'react-native';
import { RADIUS, row, SIZE, SPACE } from '../theme/metrics';
import { FILLS } from '../theme/palettes';
import { themedStyles } from '../theme/scheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Toggle = Readonly<{ label: string; on: boolean; onChange: (on: boolean) => void }>;

/** A row of small switches. */
export function Toggles({ toggles }: Readonly<{ toggles: readonly Toggle[] }>) {
  const styles = useStyles();
  return (
    <View style={styles.toggles}>
      {toggles.map(({ label, on, onChange }) => (
        <Touchable
          key={label}
          role="switch"
          aria-label={label}
          aria-checked={on}
          onPress={() => onChange(!on)}
          style={[styles.toggle, on && styles.on]}
        >
          <Icon
            name={on ? 'checkmark-circle' : 'ellipse-outline'}
            size={16}
            tone={on ? 'onFill' : 'secondaryOnInset'}
          />
          <Text type="tag" tone={on ? 'onFill' : 'text'}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  toggles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.small },
  toggle: {
    ...row(SPACE.tiny),
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: SIZE.target,
    paddingHorizontal: SPACE.small,
    borderRadius: RADIUS.tile,
    backgroundColor: palette.inset,
  },
  on: { backgroundColor: FILLS.accent },
}));
