import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Stop, Text } from 'react-native-svg';
import { WORDMARK } from '../theme/art';
import { TYPE } from '../theme/type';

const WIDTH = 200;
const { fontFamily, fontSize, lineHeight } = TYPE.wordmark;

export function Wordmark() {
  const gradient = useId();
  return (
    <View accessible role="heading" aria-label="Glowsill" style={styles.wordmark}>
      <Svg width={WIDTH} height={lineHeight}>
        <Defs>
          <LinearGradient id={gradient} x1={0} y1={0} x2={WIDTH} y2={0} gradientUnits="userSpaceOnUse">
            {WORDMARK.map((colour, index) => (
              <Stop key={colour} offset={index / (WORDMARK.length - 1)} stopColor={colour} />
            ))}
          </LinearGradient>
        </Defs>
        <Text
          x={WIDTH / 2}
          y={fontSize}
          textAnchor="middle"
          fontFamily={fontFamily}
          fontSize={fontSize}
          fill={`url(#${gradient})`}
        >
          Glowsill
        </Text>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ wordmark: { alignSelf: 'center' } });
