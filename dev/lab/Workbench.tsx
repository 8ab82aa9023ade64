import { useFonts } from 'expo-font';
import type { PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { NIGHT } from '../../src/theme/art';
import { RADIUS, SPACE } from '../../src/theme/metrics';
import { FONTS } from '../../src/theme/type';
import './coveredScreens.css';
import type { Lab } from './Lab';
import { LabPanel } from './LabPanel';

const WIDE = 1_000;

/** In a wide window, the app at phone size beside the lab. In a narrow one, the app alone. */
export function Workbench({ lab, children }: PropsWithChildren<{ lab: Lab }>) {
  const isWide = useWindowDimensions().width >= WIDE;
  const [fontsLoaded] = useFonts(FONTS);
  return (
    <View style={[styles.fill, isWide && styles.bench]}>
      <View role="main" style={isWide ? styles.phone : styles.fill}>
        {children}
      </View>
      {isWide && fontsLoaded && <LabPanel lab={lab} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bench: { flexDirection: 'row', paddingLeft: SPACE.wide, backgroundColor: NIGHT.glass },
  phone: {
    width: 390,
    height: 844,
    maxHeight: '96%',
    alignSelf: 'center',
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
    boxShadow: `0 0 0 6px ${NIGHT.roofline}`,
  },
});
