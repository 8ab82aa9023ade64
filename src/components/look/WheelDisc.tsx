import { memo, useId } from 'react';
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';
import { toCss } from '../../domain/colour';
import { NIGHT } from '../../theme/art';
import { offsetOf, WHEEL_RADIUS, WHEEL_SIZE } from './wheelGeometry';

const WEDGE_DEGREES = 2;

// SVG has no conic gradient. Each wedge runs on under the next, so that no seam shows.
const WEDGES = Array.from({ length: 360 / WEDGE_DEGREES }, (_, index) => {
  const hue = index * WEDGE_DEGREES;
  const from = offsetOf({ hue: hue - WEDGE_DEGREES / 2, sat: 100 });
  const to = offsetOf({ hue: hue + WEDGE_DEGREES * 1.5, sat: 100 });
  return {
    fill: toCss({ hue, sat: 100 }),
    d: `M0 0L${from.x} ${from.y}A${WHEEL_RADIUS} ${WHEEL_RADIUS} 0 0 1 ${to.x} ${to.y}z`,
  };
});

export const WheelDisc = memo(function WheelDisc() {
  const fade = useId();
  return (
    <Svg
      width={WHEEL_SIZE}
      height={WHEEL_SIZE}
      viewBox={`${-WHEEL_RADIUS} ${-WHEEL_RADIUS} ${WHEEL_SIZE} ${WHEEL_SIZE}`}
    >
      <Defs>
        <RadialGradient id={fade}>
          <Stop offset={0} stopColor={NIGHT.shine} />
          <Stop offset={1} stopColor={NIGHT.shine} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      {WEDGES.map((wedge) => (
        <Path key={wedge.fill} {...wedge} />
      ))}
      <Circle r={WHEEL_RADIUS} fill={`url(#${fade})`} />
    </Svg>
  );
});
