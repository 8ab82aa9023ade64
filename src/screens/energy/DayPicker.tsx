import dayjs from 'dayjs';
import { useRef } from 'react';
import { ScrollView } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { CENTRED, RADIUS, SIZE, SPACE } from '../../theme/metrics';
import { FILLS } from '../../theme/palettes';
import { themedStyles } from '../../theme/scheme';

type Props = Readonly<{ dates: readonly string[]; chosen: string; onChoose: (date: string) => void }>;

/** Where seven do not fit, they scroll, and today is in view first. */
export function DayPicker({ dates, chosen, onChoose }: Props) {
  const styles = useStyles();
  const strip = useRef<ScrollView>(null);
  return (
    <ScrollView
      ref={strip}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => strip.current?.scrollToEnd({ animated: false })}
      contentContainerStyle={styles.days}
    >
      {dates.map((date) => {
        const day = dayjs(date);
        const tone = date === chosen ? 'onFill' : 'text';
        return (
          <Touchable
            key={date}
            aria-label={day.format('dddd D MMMM')}
            selected={date === chosen}
            onPress={() => onChoose(date)}
            style={[styles.day, date === chosen && styles.chosen]}
          >
            <Text type="caption" tone={tone}>
              {day.format('ddd')}
            </Text>
            <Text type="label" tone={tone}>
              {day.date()}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = themedStyles((palette) => ({
  days: { flexGrow: 1, justifyContent: 'space-between', gap: 2 },
  day: {
    ...CENTRED,
    minWidth: SIZE.target,
    padding: SPACE.tiny,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.inset,
  },
  chosen: { backgroundColor: FILLS.accent },
}));
