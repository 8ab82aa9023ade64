import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import type { FirmwareJob } from '../../domain/firmware';
import { row, SPACE } from '../../theme/metrics';
import type { Tone } from '../../theme/palettes';

function Version({ label, version, tone }: Readonly<{ label: string; version: string; tone?: Tone }>) {
  return (
    <View style={styles.version}>
      <Text type="caption" tone="secondary">
        {label}
      </Text>
      <Text type="title" tone={tone}>
        {version}
      </Text>
    </View>
  );
}

export function VersionCard({ installed, job }: Readonly<{ installed: string; job: FirmwareJob | null }>) {
  const isDone = job?.state === 'done';
  return (
    <Card style={styles.card}>
      <Version label="Installed" version={isDone ? job.targetVersion : installed} />
      {job && !isDone && (
        <>
          <Icon name="arrow-forward" size={24} tone="secondary" />
          <Version label="New" version={job.targetVersion} tone="link" />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { ...row(SPACE.small), paddingVertical: 20 },
  version: { flex: 1, alignItems: 'center' },
});
