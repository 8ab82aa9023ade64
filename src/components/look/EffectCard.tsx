import { StyleSheet, View } from 'react-native';
import type { Edit } from '../../domain/edits';
import { BRIGHTNESS_LABELS, EFFECT_LABELS } from '../../domain/labels';
import { BRIGHTNESS_LEVELS, EFFECTS, type Brightness, type Effect } from '../../domain/light';
import { EFFECT_GRADIENTS } from '../../theme/art';
import { SPACE } from '../../theme/metrics';
import { Card } from '../Card';
import type { IconName } from '../Icon';
import { Segmented, type Segment } from '../Segmented';
import { Tile } from '../Tile';

const LEVELS = BRIGHTNESS_LEVELS.map((value, index): Segment<Brightness> => ({
  value,
  label: BRIGHTNESS_LABELS[value],
  icon: 'sunny',
  iconSize: 13 + index * 3,
}));

const ICONS: Readonly<Record<Effect, IconName>> = {
  solid: 'ellipse',
  candle: 'bulb',
  flame: 'flame',
  water: 'water',
  shootingStar: 'sparkles',
};

/** Null where a group's members differ. */
type Props = Readonly<{ brightness: Brightness | null; effect: Effect | null; onEdit: (edit: Edit) => void }>;

export function EffectCard({ brightness, effect, onEdit }: Props) {
  return (
    <Card style={styles.card}>
      <Segmented
        label="Brightness"
        segments={LEVELS}
        value={brightness}
        onChange={(level) => onEdit({ brightness: level })}
      />
      <View role="radiogroup" aria-label="Effect" style={styles.tiles}>
        {EFFECTS.map((each) => (
          <Tile
            key={each}
            role="radio"
            aria-checked={each === effect}
            ticked={each === effect}
            label={EFFECT_LABELS[each]}
            icon={ICONS[each]}
            gradient={EFFECT_GRADIENTS[each]}
            onPress={() => onEdit({ effect: each })}
            style={styles.tile}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.small },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.small },
  tile: { flexGrow: 1, minWidth: '30%' },
});
