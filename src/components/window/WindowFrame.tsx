import { memo, useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';
import { NIGHT } from '../../theme/art';
import { paneStyle } from './glow';
import { BULB, WINDOW_BOX, WINDOW_PATHS } from './shape';

const Joinery = memo(function Joinery({ size, lit }: Readonly<{ size: number; lit: boolean }>) {
  const shine = useId();
  return (
    <Svg
      width={size}
      height={size}
      viewBox={`0 0 ${WINDOW_BOX} ${WINDOW_BOX}`}
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <RadialGradient id={shine} cx={BULB.cx} cy={BULB.cy} r={34} gradientUnits="userSpaceOnUse">
          <Stop offset={0} stopColor={NIGHT.shine} stopOpacity={0.85} />
          <Stop offset={0.4} stopColor={NIGHT.shine} stopOpacity={0.25} />
          <Stop offset={1} stopColor={NIGHT.shine} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Path d={WINDOW_PATHS.bars} stroke={lit ? NIGHT.glass : NIGHT.lampBase} strokeWidth={3} />
      <Path
        d={WINDOW_PATHS.arch}
        fill={lit ? `url(#${shine})` : 'none'}
        stroke={NIGHT.frame}
        strokeWidth={3}
      />
      <Circle {...BULB} fill={lit ? NIGHT.shine : NIGHT.bulbOff} />
      <Path d={WINDOW_PATHS.lampBase} fill={NIGHT.lampBase} />
      <Path d={WINDOW_PATHS.sill} stroke={NIGHT.sill} strokeWidth={6} strokeLinecap="round" />
    </Svg>
  );
});

type Props = Readonly<{
  size: number;
  /** What shines in the pane. Without it, the lamp is dark. */
  children?: ReactNode;
}>;

/** The arched window with its lamp on the sill. */
export function WindowFrame({ size, children }: Props) {
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <View style={[paneStyle(size), styles.glass]} />
      {children}
      <Joinery size={size} lit={Boolean(children)} />
    </View>
  );
}

const styles = StyleSheet.create({ glass: { backgroundColor: NIGHT.glass } });
