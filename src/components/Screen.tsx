import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppState } from '../hooks/useApp';
import { useHouse } from '../hooks/useHouse';
import { COLUMN, row, SIZE, SPACE } from '../theme/metrics';
import { usePalette } from '../theme/scheme';
import { DemoBanner } from './DemoBanner';
import { IconButton } from './IconButton';
import { Notice } from './Notice';
import { SimulateSheet } from './SimulateSheet';
import { Text } from './Text';

/** How far the content runs on beneath a floating footer. It needs as much padding to scroll clear. */
export const UNDER_FOOTER = SIZE.pill / 2;

export const useScroller = () => useAnimatedRef<Animated.ScrollView>();
export type Scroller = ReturnType<typeof useScroller>;

export type ScreenFrame = Readonly<{
  title: string;
  subtitle?: string;
  /** Home has no way back, and brings its own list. */
  isRoot?: boolean;
  action?: ReactNode;
  /** Stays above the scrolling content. */
  pinned?: ReactNode;
  /** Floats under the thumb. */
  footer?: ReactNode;
  /** A sheet or dialog. The rest is hidden from screen readers meanwhile. */
  overlay?: ReactNode;
  scroller?: Scroller;
}>;

export function Screen({
  title,
  subtitle,
  isRoot = false,
  action,
  pinned,
  footer,
  overlay,
  scroller,
  children,
}: PropsWithChildren<ScreenFrame>) {
  const navigation = useNavigation();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const { page } = usePalette();
  const { simulation } = useHouse();
  const isUnsaved = useAppState(({ storageTroubles }) => storageTroubles.includes('unsaved'));
  const [simulating, setSimulating] = useState(false);
  const cover =
    overlay ||
    (simulating && simulation && (
      <SimulateSheet simulation={simulation} onClose={() => setSimulating(false)} />
    ));
  const isCovered = Boolean(cover);
  // The back swipe of iOS would take the screen from under a half-filled form.
  useEffect(() => navigation.setOptions({ gestureEnabled: !isCovered }), [navigation, isCovered]);
  const bottomGap = Math.max(bottom, SPACE.gutter);

  return (
    <View style={styles.page}>
      <KeyboardAvoidingView
        behavior="padding"
        enabled={!isCovered}
        aria-hidden={isCovered}
        style={styles.fill}
      >
        <View style={[styles.column, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
          <View style={styles.header}>
            {!isRoot && <IconButton icon="chevron-back" label="Back" onPress={navigation.goBack} />}
            <View style={styles.fill}>
              <Text type={isRoot ? 'display' : 'title'} role="heading" maxFontSizeMultiplier={1.5}>
                {title}
              </Text>
              {subtitle !== undefined && (
                <Text type="caption" tone="secondary">
                  {subtitle}
                </Text>
              )}
            </View>
            {action}
          </View>
          {simulation && <DemoBanner canExit={isRoot} onSimulate={() => setSimulating(true)} />}
          {isUnsaved && (
            <View style={styles.pinned}>
              <Notice
                icon="warning"
                title="Your changes are not saved yet"
                message="Glowsill keeps trying. Free some space on the phone."
              />
            </View>
          )}
          {pinned && <View style={styles.pinned}>{pinned}</View>}
          {isRoot ? (
            children
          ) : (
            <Animated.ScrollView
              ref={scroller}
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[
                styles.content,
                { paddingBottom: footer ? UNDER_FOOTER + SPACE.gap : bottomGap },
              ]}
            >
              {children}
            </Animated.ScrollView>
          )}
          {footer && (
            <View style={[styles.footer, { marginBottom: bottomGap }]}>
              <LinearGradient colors={[`${page}00`, page]} style={styles.fade} />
              {footer}
            </View>
          )}
        </View>
      </KeyboardAvoidingView>
      {cover}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
  column: { ...COLUMN, flex: 1 },
  header: { ...row(SPACE.gap), paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.small },
  pinned: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.gap },
  content: { gap: SPACE.gap, paddingHorizontal: SPACE.gutter },
  fade: {
    position: 'absolute',
    top: -SPACE.gap,
    left: 0,
    right: 0,
    height: SPACE.gap + UNDER_FOOTER,
    pointerEvents: 'none',
  },
  footer: {
    gap: SPACE.gap,
    marginTop: -UNDER_FOOTER,
    marginHorizontal: SPACE.gutter,
    pointerEvents: 'box-none',
  },
});
