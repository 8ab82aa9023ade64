import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import type { Colour } from '../../domain/colour';
import { isPaused, isShining, stateOf, type LightEntry } from '../../domain/entry';
import { describeColour } from '../../domain/labels';
import { useAnimationTime } from '../../hooks/useAnimationTime';
import { NIGHT } from '../../theme/art';
import { RADIUS, SPACE } from '../../theme/metrics';
import { Card } from '../Card';
import { Text } from '../Text';
import { LiveWindow } from '../window/LiveWindow';
import { Terrace } from '../window/Terrace';

const HEIGHT = 120;
const CAPTION_ROOM = 20;

/** The preview shows the look even while the lights do not, so it has to say so. */
function describeDarkness(entries: readonly LightEntry[]): string | null {
  const dark = entries.filter((entry) => !isShining(entry));
  if (dark.length === 0) return null;
  if (dark.length < entries.length) return `${dark.length} not lit`;
  if (dark.every(isPaused)) return 'Paused';
  return dark.every((entry) => stateOf(entry).summerMode) ? 'Tonight’s look' : 'Switched off';
}

type Props = Readonly<{
  entries: readonly LightEntry[];
  caption: string;
  finger: SharedValue<Colour | null>;
}>;

export function Preview({ entries, caption, finger }: Props) {
  const states = entries.map(stateOf);
  const time = useAnimationTime(useIsFocused() && states.some(({ effect }) => effect !== 'solid'));
  const captions = [caption, describeDarkness(entries)].filter((words) => words !== null);
  const description = ['Preview', ...new Set(states.map(describeColour)), ...captions].join(', ');
  return (
    <Card accessible role="img" aria-label={description} style={styles.frame}>
      <Terrace
        entries={entries}
        height={HEIGHT}
        headroom={CAPTION_ROOM}
        renderWindow={(entry, size) => {
          const { on, summerMode, syncPending, lightId, ...playing } = stateOf(entry);
          return <LiveWindow {...playing} size={size} time={time} finger={finger} />;
        }}
      />
      <View style={styles.captions}>
        {captions.map((words) => (
          <View key={words} style={styles.caption}>
            <Text type="tag" tone="onFill" maxFontSizeMultiplier={1.5}>
              {words}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  frame: { padding: 0, gap: 0, overflow: 'hidden', backgroundColor: NIGHT.sky[0] },
  captions: {
    position: 'absolute',
    top: 6,
    left: 6,
    right: 6,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 2,
    justifyContent: 'space-between',
  },
  caption: {
    maxWidth: '100%',
    paddingHorizontal: SPACE.small,
    paddingVertical: 1,
    borderRadius: RADIUS.card,
    backgroundColor: NIGHT.caption,
  },
});
