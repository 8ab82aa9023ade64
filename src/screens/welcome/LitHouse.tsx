import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';
import { LiveWindow } from '../../components/window/LiveWindow';
import { NightSky } from '../../components/window/NightSky';
import { useAnimationTime } from '../../hooks/useAnimationTime';
import { NIGHT } from '../../theme/art';

const BOX = { width: 390, height: 360 };
const HOUSE = 'M22 362V156L195 58l173 98v206z';
const MOON = 'M322 18a20 20 0 1 1-21 27 17 17 0 0 0 21-27z';
const WINDOWS = [
  { left: 166, top: 104, size: 58, hue: 38, sat: 45, effect: 'solid' },
  { left: 38, top: 194, size: 108, hue: 28, sat: 88, effect: 'flame' },
  { left: 141, top: 194, size: 108, hue: 325, sat: 68, effect: 'candle' },
  { left: 244, top: 194, size: 108, hue: 200, sat: 88, effect: 'water' },
] as const;

export function LitHouse() {
  const time = useAnimationTime(true);
  const { top: paddingTop } = useSafeAreaInsets();
  const [unit, setUnit] = useState(0);
  return (
    <NightSky aria-hidden stars={40} style={[styles.sky, { paddingTop }]}>
      <View
        onLayout={({ nativeEvent: { layout } }) =>
          setUnit(Math.min(layout.width / BOX.width, layout.height / BOX.height))
        }
        style={styles.plot}
      >
        <View style={[styles.house, { width: BOX.width * unit, height: BOX.height * unit }]}>
          <Svg width="100%" height="100%" viewBox={`0 0 ${BOX.width} ${BOX.height}`}>
            <Path d={MOON} fill={NIGHT.moon} />
            <Path d={HOUSE} fill={NIGHT.wall} stroke={NIGHT.roofline} strokeWidth={2} />
          </Svg>
          {WINDOWS.map(({ left, top, size, ...look }, seed) => (
            <View key={look.effect} style={[styles.window, { left: left * unit, top: top * unit }]}>
              <LiveWindow
                {...look}
                brightness="high"
                mode="free"
                phaseOffset={0}
                seed={seed}
                size={size * unit}
                time={time}
              />
            </View>
          ))}
        </View>
      </View>
    </NightSky>
  );
}

const styles = StyleSheet.create({
  sky: { flexGrow: 3, borderRadius: 0 },
  plot: { flexGrow: 1, alignSelf: 'stretch', alignItems: 'center', minHeight: 170 },
  house: { position: 'absolute', bottom: 0 },
  window: { position: 'absolute' },
});
