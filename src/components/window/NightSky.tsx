import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { noise } from '../../domain/noise';
import { NIGHT } from '../../theme/art';
import { CENTRED, RADIUS } from '../../theme/metrics';

const Backdrop = memo(function Backdrop({ stars }: Readonly<{ stars: number }>) {
  return (
    <LinearGradient aria-hidden colors={NIGHT.sky} style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        {Array.from({ length: stars }, (_, star) => (
          <Circle
            key={star}
            cx={`${((star + noise(star, 11)) / stars) * 100}%`}
            cy={`${noise(star, 12) * 65}%`}
            r={0.5 + noise(star, 13) * 0.7}
            fill={NIGHT.star}
            opacity={0.3 + noise(star, 14) * 0.5}
          />
        ))}
      </Svg>
    </LinearGradient>
  );
});

export function NightSky({ stars = 16, style, children, ...rest }: ViewProps & Readonly<{ stars?: number }>) {
  return (
    <View {...rest} style={[styles.sky, style]}>
      <Backdrop stars={stars} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  sky: { ...CENTRED, borderRadius: RADIUS.tile, overflow: 'hidden', backgroundColor: NIGHT.sky[0] },
});
