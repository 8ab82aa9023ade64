import { View } from 'react-native';
import { Card } from '../../components/Card';
import { FieldError } from '../../components/FieldError';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import type { LightEntry } from '../../domain/entry';
import { kilobytes, type FirmwareJob } from '../../domain/firmware';
import { describeBattery } from '../../domain/labels';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { row, SPACE, wrappingRow } from '../../theme/metrics';
import { FILLS } from '../../theme/palettes';
import { themedStyles } from '../../theme/scheme';

const STEPS_DONE = { idle: 1, validating: 1, transferring: 2, verifying: 3, done: 4 };

const MARKS = {
  done: { name: 'checkmark-circle', tone: 'good' },
  'under way': { name: 'radio-button-on', tone: 'link' },
  'to come': { name: 'ellipse-outline', tone: 'secondary' },
} as const;

const describeWait = (seconds: number) =>
  `About ${seconds < 90 ? `${seconds} s` : `${Math.round(seconds / 60)} min`} left`;

export function ProgressCard({ job, entry }: Readonly<{ job: FirmwareJob; entry: LightEntry }>) {
  const styles = useStyles();
  const { state, bytesSent, bytesTotal, secondsLeft } = job;
  const success = state === 'done' ? `Updated to ${job.targetVersion}` : null;
  useAnnouncement(success);
  if (state === 'failed') {
    return (
      <Card title="Update failed" icon="close-circle">
        <FieldError error={job.error} />
      </Card>
    );
  }
  const pct = Math.floor((bytesSent / bytesTotal) * 100);
  const steps = [
    ['File checked'],
    ['Battery is high enough', describeBattery(entry.energy?.batteryPct ?? null)],
    [`Sending to ${entry.light.name}`, `${kilobytes(bytesSent)} of ${kilobytes(bytesTotal)} KB`],
    ['Verify and restart'],
  ];
  return (
    <Card>
      <View style={styles.line}>
        <Text type={success ? 'title' : 'display'}>{success ?? `${pct} %`}</Text>
        {state === 'transferring' && secondsLeft !== null && (
          <Text type="caption" tone="secondary">
            {describeWait(secondsLeft)}
          </Text>
        )}
      </View>
      <View
        accessible
        role="progressbar"
        aria-label="Update"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={pct}
        style={styles.track}
      >
        <View
          style={[styles.fill, { width: `${pct}%`, backgroundColor: success ? FILLS.on : FILLS.accent }]}
        />
      </View>
      {steps.map(([title, figure], index) => {
        const standing =
          index < STEPS_DONE[state] ? 'done' : index === STEPS_DONE[state] ? 'under way' : 'to come';
        return (
          <View key={title} style={styles.step}>
            <View accessible role="img" aria-label={standing}>
              <Icon {...MARKS[standing]} />
            </View>
            <View style={[styles.line, styles.words]}>
              <Text type={standing === 'under way' ? 'label' : 'body'}>{title}</Text>
              <Text type="caption" tone="secondary">
                {figure}
              </Text>
            </View>
          </View>
        );
      })}
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  line: { ...wrappingRow(SPACE.small), justifyContent: 'space-between' },
  words: { flex: 1 },
  step: row(SPACE.small),
  track: { borderRadius: 6, overflow: 'hidden', backgroundColor: palette.divider },
  fill: { height: 12, borderRadius: 6 },
}));
