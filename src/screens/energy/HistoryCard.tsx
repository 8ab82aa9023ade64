import { memo, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { historyDays } from '../../domain/history';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useHouseState } from '../../hooks/useHouse';
import { useNow } from '../../hooks/useNow';
import { row, SPACE } from '../../theme/metrics';
import { DayPicker } from './DayPicker';
import { HourChart } from './HourChart';
import { MinuteTotals } from './MinuteTotals';
import { describeHour, describeSlot } from './series';

/** The stepper passes through the whole day's totals between the last hour and the first. */
const WHOLE_DAY = 24;

export const HistoryCard = memo(function HistoryCard({ lightId }: Readonly<{ lightId: string }>) {
  const hours = useHouseState(({ history }) => history[lightId]);
  const now = useNow(10_000);
  const days = useMemo(() => historyDays(hours ?? [], now), [hours, now]);
  const [date, setDate] = useState<string | null>(null);
  const [hour, setHour] = useState(WHOLE_DAY);
  const day = days.find((each) => each.date === date) ?? days.at(-1);
  const slot = day?.slots[hour];
  useAnnouncement(slot && describeSlot(slot));
  if (!day) return null;
  const readings = (slot ? [slot] : day.slots).flatMap((each) => each.readings);
  const remark =
    readings.length === 0
      ? ' · no data'
      : slot && readings.length > 1
        ? ' · twice, as the clocks went back'
        : '';
  const step = (by: number) => setHour((hour + by + WHOLE_DAY + 1) % (WHOLE_DAY + 1));
  return (
    <Card
      title="Last 7 days"
      icon="bar-chart"
      aside={
        <Text type="caption" tone="secondary">
          minutes per hour
        </Text>
      }
    >
      <DayPicker dates={days.map((each) => each.date)} chosen={day.date} onChoose={setDate} />
      <HourChart
        slots={day.slots}
        chosen={hour}
        onChoose={(tapped) => setHour(tapped === hour ? WHOLE_DAY : tapped)}
      />
      <View style={styles.stepper}>
        <IconButton icon="chevron-back" label="Previous hour" onPress={() => step(-1)} />
        <Text type="label" centred grow>
          {slot ? `${describeHour(hour)} to ${describeHour(hour + 1)}` : 'Whole day'}
          {remark}
        </Text>
        <IconButton icon="chevron-forward" label="Next hour" onPress={() => step(1)} />
      </View>
      <MinuteTotals readings={readings} />
      <Text type="caption" tone="secondary">
        {hours
          ? 'Tap a bar for its minutes. Stripes mean lit while charging, and a dot means no data.'
          : 'The history appears once the light has been connected.'}
      </Text>
    </Card>
  );
});

const styles = StyleSheet.create({ stepper: row(SPACE.small) });
