import { View } from 'react-native';
import Sortable from 'react-native-sortables';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { isWithinReach } from '../../domain/entry';
import { CONNECTION_LABELS } from '../../domain/labels';
import { useBlink } from '../../hooks/useBlink';
import { useLight } from '../../hooks/useHouse';
import { CENTRED, RADIUS, row, SIZE, SPACE } from '../../theme/metrics';
import { themedStyles } from '../../theme/scheme';

type Props = Readonly<{ lightId: string; position: number; onMoveUp: () => void }>;

export function MemberRow({ lightId, position, onMoveUp }: Props) {
  const styles = useStyles();
  const entry = useLight(lightId);
  const blink = useBlink();
  if (!entry) return null;
  const { light, connection } = entry;
  return (
    <View style={styles.member}>
      <Touchable
        aria-label={`${light.name}, number ${position}, ${CONNECTION_LABELS[connection]}`}
        accessibilityHint="Makes it blink"
        onPress={() => blink(light)}
        style={styles.light}
      >
        <View style={styles.number}>
          <Text type="tag" tone="info">
            {position}
          </Text>
        </View>
        <View style={styles.words}>
          <Text type="label">{light.name}</Text>
          {!isWithinReach(entry) && (
            <Text type="caption" tone="secondaryOnInset">
              {CONNECTION_LABELS[connection]}
            </Text>
          )}
        </View>
      </Touchable>
      {position > 1 && (
        <Touchable aria-label={`Move ${light.name} up`} onPress={onMoveUp} style={styles.target}>
          <Icon name="arrow-up" size={18} tone="secondaryOnInset" />
        </Touchable>
      )}
      <Sortable.Handle>
        <View testID={`handle-${position}`} style={styles.target}>
          <Icon name="reorder-three" size={26} />
        </View>
      </Sortable.Handle>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  member: { ...row(0), borderRadius: RADIUS.tile, backgroundColor: palette.inset },
  light: { ...row(SPACE.small), flex: 1, minHeight: SIZE.target, paddingLeft: SPACE.small },
  number: {
    ...CENTRED,
    minWidth: 24,
    minHeight: 24,
    borderRadius: RADIUS.card,
    backgroundColor: palette.infoGround,
  },
  words: { flex: 1 },
  target: { ...CENTRED, width: SIZE.target, height: SIZE.target },
}));
