import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, type BadgeProps } from '../../components/Badge';
import { Battery } from '../../components/Battery';
import { Card } from '../../components/Card';
import { LinkStatus } from '../../components/LinkStatus';
import { PowerButton, type Power } from '../../components/PowerButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { describeBattery } from '../../domain/labels';
import { row, SIZE, SPACE, wrappingRow } from '../../theme/metrics';

export const SWATCH_SIZE = 62;
export const BANNER_HEIGHT = 76;
const POWER_TOP = SPACE.gap + (SWATCH_SIZE - SIZE.target) / 2;

type Props = Readonly<{
  power: Power;
  /** Across the top, for a group. */
  banner?: ReactNode;
  swatch?: ReactNode;
  mode?: string;
  look: string;
  unsent: readonly BadgeProps[];
  link: Readonly<{ reachable: boolean; label: string }>;
  batteryPct: number | null;
  /** Says how old the values are, once they are no longer kept fresh. */
  age?: string;
  badges: readonly BadgeProps[];
  onOpen: () => void;
}>;

/** The card of a light or a group. Its switch lies over it, not in it, so that a screen reader finds both. */
export function HomeCard({
  power,
  banner,
  swatch,
  mode,
  look,
  unsent,
  link,
  batteryPct,
  age,
  badges,
  onOpen,
}: Props) {
  const labels = [...unsent, ...badges].map(({ label }) => label);
  const spoken = [
    power.name,
    mode,
    look,
    link.label,
    `battery ${describeBattery(batteryPct)}`,
    age,
    ...labels,
  ];
  const renderBadge = (badge: BadgeProps) => <Badge key={badge.label} {...badge} />;
  return (
    <Card style={styles.card}>
      <Touchable aria-label={spoken.filter(Boolean).join(', ')} onPress={onOpen} style={styles.face}>
        {banner}
        <View style={styles.main}>
          {swatch}
          <View style={styles.words}>
            <View style={styles.line}>
              <Text type="heading">{power.name}</Text>
              {mode !== undefined && <Badge label={mode} />}
              {unsent.map(renderBadge)}
            </View>
            <Text>{look}</Text>
            <View style={styles.line}>
              <LinkStatus {...link} />
              <Battery pct={batteryPct} />
            </View>
            {age !== undefined && (
              <Text type="caption" tone="secondary">
                {age}
              </Text>
            )}
          </View>
        </View>
        {badges.length > 0 && <View style={[styles.line, styles.badges]}>{badges.map(renderBadge)}</View>}
      </Touchable>
      <View style={[styles.power, Boolean(banner) && styles.underBanner]}>
        <PowerButton {...power} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, marginBottom: SPACE.gap },
  face: { gap: SPACE.small, padding: SPACE.gap },
  main: { ...row(SPACE.gap), alignItems: 'flex-start', paddingRight: SIZE.target + SPACE.tiny },
  words: { flex: 1, gap: 1 },
  line: wrappingRow(SPACE.small),
  badges: { rowGap: SPACE.tiny },
  power: { position: 'absolute', top: POWER_TOP, right: SPACE.gap },
  underBanner: { top: POWER_TOP + BANNER_HEIGHT + SPACE.small },
});
