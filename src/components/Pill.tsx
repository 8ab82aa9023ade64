import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, row, SPACE } from '../theme/metrics';
import { FLOATING_SHADOW } from '../theme/palettes';
import { Card } from './Card';
import { Icon } from './Icon';
import { PowerButton, type Power } from './PowerButton';
import { Row } from './Row';

type Props = Readonly<{
  power: Power;
  title: string;
  detail: string;
  trailing?: ReactNode;
  onOpen?: () => void;
}>;

export function Pill({ power, trailing = <Icon name="chevron-up" size={18} />, onOpen, ...words }: Props) {
  return (
    <Card style={styles.pill}>
      <PowerButton {...power} />
      <View style={styles.words}>
        <Row {...words} trailing={trailing} onPress={onOpen} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  pill: {
    ...row(SPACE.small),
    padding: SPACE.tiny,
    paddingRight: SPACE.gutter,
    borderRadius: RADIUS.pill,
    boxShadow: FLOATING_SHADOW,
  },
  words: { flex: 1 },
});
