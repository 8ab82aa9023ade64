import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Pill } from '../../components/Pill';
import { Touchable } from '../../components/Touchable';
import { withUnsent } from '../../domain/labels';
import { summarise } from '../../domain/summary';
import { useHouse, useHouseState } from '../../hooks/useHouse';
import { circle, row, SIZE, SPACE } from '../../theme/metrics';
import { FILLS, FLOATING_SHADOW } from '../../theme/palettes';

type Props = Readonly<{ lightIds: readonly string[]; onList: () => void; onAdd: () => void }>;

export function HomeFooter({ lightIds, onList, onAdd }: Props) {
  const { actions } = useHouse();
  const summary = useHouseState(({ lights }) => summarise(Object.values(lights)));
  return (
    <View style={styles.footer}>
      {lightIds.length > 0 && (
        <View style={styles.pill}>
          <Pill
            power={{
              name: 'All lights',
              on: summary.on > 0,
              onChange: (on) => actions.editLights(lightIds, { on }),
            }}
            title="All lights"
            detail={withUnsent(summary.on > 0 ? `${summary.on} on` : 'Off', summary)}
            onOpen={onList}
          />
        </View>
      )}
      <Touchable aria-label="Add a light" onPress={onAdd} style={styles.add}>
        <Icon name="add" size={30} tone="onFill" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { ...row(SPACE.gap), justifyContent: 'flex-end', pointerEvents: 'box-none' },
  pill: { flex: 1 },
  add: { ...circle(SIZE.pill), backgroundColor: FILLS.accent, boxShadow: FLOATING_SHADOW },
});
