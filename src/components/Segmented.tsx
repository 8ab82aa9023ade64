import { View } from 'react-native';
import { RADIUS, row, SIZE, SPACE } from '../theme/metrics';
import { FILLS } from '../theme/palettes';
import { themedStyles } from '../theme/scheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type Segment<T> = Readonly<{ value: T; label: string; icon: IconName; iconSize?: number }>;

type Props<T> = Readonly<{
  label: string;
  segments: readonly Segment<T>[];
  value: T | null;
  onChange: (value: T) => void;
}>;

export function Segmented<T extends string>({ label, segments, value, onChange }: Props<T>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {segments.map((segment) => {
        const chosen = segment.value === value;
        const tone = chosen ? 'onFill' : 'text';
        return (
          <Touchable
            key={segment.value}
            role="radio"
            aria-label={segment.label}
            aria-checked={chosen}
            onPress={() => onChange(segment.value)}
            style={[
              styles.segment,
              { minWidth: `${Math.floor(100 / segments.length) - 8}%` },
              chosen && styles.chosen,
            ]}
          >
            <Icon name={segment.icon} size={segment.iconSize ?? 16} tone={tone} />
            <Text type="label" tone={tone}>
              {segment.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 2,
    borderRadius: RADIUS.tile + 2,
    backgroundColor: palette.inset,
  },
  segment: {
    ...row(6),
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: SIZE.target,
    paddingHorizontal: SPACE.tiny,
    borderRadius: RADIUS.tile,
  },
  chosen: { backgroundColor: FILLS.accent },
}));
