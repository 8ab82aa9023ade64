import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { FieldError } from '../../components/FieldError';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import type { FoundLight } from '../../store/House';
import { SPACE } from '../../theme/metrics';
import { usePalette } from '../../theme/scheme';

/** The strength in dBm at which each bar lights. */
const BARS = [-Infinity, -85, -72, -60];
const STRENGTHS = ['Weak', 'Fair', 'Good', 'Strong'];

type Props = Readonly<{
  light: FoundLight;
  addedAs: string | undefined;
  connecting: boolean;
  failure: string | undefined;
  onAdd: () => void;
}>;

export function FoundRow({ light: { name, rssi }, addedAs, connecting, failure, onAdd }: Props) {
  const palette = usePalette();
  const level = BARS.filter((least) => rssi >= least).length;
  const bars = (
    <View style={styles.bars}>
      {BARS.map((least, index) => (
        <View
          key={least}
          style={[
            styles.bar,
            { height: 6 + index * 4, backgroundColor: palette[index < level ? 'good' : 'divider'] },
          ]}
        />
      ))}
    </View>
  );
  const state = addedAs
    ? { detail: `Added as ${addedAs}`, trailing: <Icon name="checkmark-circle" size={26} tone="good" /> }
    : connecting
      ? { detail: 'Connecting', trailing: <ActivityIndicator aria-label="Connecting" color={palette.link} /> }
      : {
          detail: failure ? 'Could not connect' : `${STRENGTHS[level - 1]} signal`,
          trailing: <Icon name={failure ? 'refresh-circle' : 'add-circle'} size={26} tone="link" />,
          onPress: onAdd,
        };
  return (
    <Card style={styles.card}>
      <Row title={name} leading={bars} {...state} />
      <FieldError error={failure ?? null} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.tiny, paddingVertical: SPACE.small },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  bar: { width: 4, borderRadius: 1 },
});
