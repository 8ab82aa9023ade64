import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import ActionSheet, { ScrollView, type ActionSheetRef } from 'react-native-actions-sheet';
import { useBackButton } from '../hooks/useBackButton';
import { CENTRED, COLUMN, RADIUS, row, SIZE, SPACE, SPRING } from '../theme/metrics';
import { SCRIM, SCRIM_OPACITY } from '../theme/palettes';
import { themedStyles } from '../theme/scheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = Readonly<{
  title: string;
  /** A form closes only on purpose, never by a stray tap or swipe that would lose what was typed. */
  isForm?: boolean;
  onClose: () => void;
  children: ReactNode;
}>;

/** The one bottom sheet. It opens when it is mounted, as a screen's `overlay`. */
export function Sheet({ title, isForm = false, onClose, children }: Props) {
  const styles = useStyles();
  const sheet = useRef<ActionSheetRef>(null);
  const close = () => sheet.current?.hide();
  useEffect(() => sheet.current?.show(), []);
  useBackButton(close);

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={close}
      style={StyleSheet.absoluteFill}
    >
      <ActionSheet
        ref={sheet}
        onClose={onClose}
        // A native modal could not be given a name, and iOS refuses to open one while another closes.
        isModal={false}
        closeOnPressBack={false}
        closeOnTouchBackdrop={!isForm}
        gestureEnabled={!isForm}
        drawUnderStatusBar={false}
        overdrawEnabled={false}
        openAnimationConfig={{ ...SPRING, overshootClamping: true }}
        overlayColor={SCRIM}
        defaultOverlayOpacity={SCRIM_OPACITY}
        backdropProps={{ accessible: false, tabIndex: -1 }}
        containerStyle={styles.sheet}
        indicatorStyle={styles.grip}
      >
        <View style={[styles.header, isForm && styles.withoutGrip]}>
          <Text type="heading" role="heading" centred grow>
            {title}
          </Text>
          <Touchable aria-label="Close" onPress={close} style={styles.close}>
            <Icon name="close" size={24} />
          </Touchable>
        </View>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      </ActionSheet>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  sheet: {
    ...COLUMN,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    borderWidth: SIZE.outline,
    borderBottomWidth: 0,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  grip: { width: 36, height: 4, marginTop: SPACE.small, marginBottom: 0, backgroundColor: palette.secondary },
  header: { ...row(0), paddingLeft: SIZE.target + SPACE.tiny, paddingRight: SPACE.tiny },
  withoutGrip: { paddingTop: SPACE.small },
  close: { ...CENTRED, width: SIZE.target, height: SIZE.target },
  content: { gap: SPACE.gap, padding: SPACE.gutter, paddingTop: SPACE.tiny },
}));
