import { StyleSheet, View } from 'react-native';
import { Badge, type BadgeProps } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { LinkStatus } from '../../components/LinkStatus';
import { Text } from '../../components/Text';
import type { EnergyReading, EnergyStatus } from '../../domain/energy';
import { isWithinReach, type LightEntry } from '../../domain/entry';
import { CONNECTION_LABELS, describeReading } from '../../domain/labels';
import { useNow } from '../../hooks/useNow';
import { SPACE, wrappingRow } from '../../theme/metrics';
import { FlowDiagram } from './FlowDiagram';

/** Two readings in a row have failed to come. */
const STALE_MS = 5_000;

const STATUSES: Readonly<Record<EnergyStatus, BadgeProps>> = {
  ok: { label: 'All is well' },
  charging: { label: 'Charging' },
  lowBatteryPause: { label: 'Paused', tone: 'warning' },
  fault: { label: 'Fault', tone: 'warning' },
};

function describeSource({ source, status, loadW }: EnergyReading): string {
  if (source === 'none') return loadW > 0 ? 'Running on the battery' : 'Not charging';
  return `${status === 'ok' ? 'Kept full by' : 'Charging from'} the ${source === 'solar' ? 'sun' : 'adapter'}`;
}

export function NowCard({ entry }: Readonly<{ entry: LightEntry }>) {
  const { energy, connection } = entry;
  const now = useNow(1_000);
  const live = energy !== null && connection === 'connected' && now - Date.parse(energy.readAt) < STALE_MS;
  return (
    <Card
      title={energy && !isWithinReach(entry) ? 'Last reading' : 'Right now'}
      icon="flash"
      aside={energy && <Badge {...STATUSES[energy.status]} />}
    >
      <FlowDiagram energy={energy} live={live} />
      <Divider />
      <View style={styles.summary}>
        <Text type="label">{energy ? describeSource(energy) : 'Not read yet'}</Text>
        <LinkStatus reachable={live} label={live ? 'Live' : CONNECTION_LABELS[connection]} />
      </View>
      {energy && !live && (
        <Text type="caption" tone="warning">
          {describeReading(energy)}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ summary: { ...wrappingRow(SPACE.gap), justifyContent: 'space-between' } });
