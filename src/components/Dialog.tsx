import { useEffect } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useBackButton } from '../hooks/useBackButton';
import { RADIUS, SPACE } from '../theme/metrics';
import { SCRIM, SCRIM_OPACITY } from '../theme/palettes';
import { Button } from './Button';
import { Card } from './Card';
import { Text } from './Text';

type Props = Readonly<{
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
}>;

/** Asks before something that cannot be undone. It is shown as a screen's `overlay`. */
export function Dialog({ title, message, confirmLabel, cancelLabel = 'Cancel', onConfirm, onCancel }: Props) {
  useBackButton(onCancel);
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <View
      role="alertdialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onCancel}
      style={StyleSheet.absoluteFill}
    >
      <View style={[StyleSheet.absoluteFill, styles.scrim]} />
      <ScrollView contentContainerStyle={styles.centre}>
        <SafeAreaView>
          <Card style={styles.dialog}>
            <Text type="title" role="heading" centred>
              {title}
            </Text>
            <Text tone="secondary" centred>
              {message}
            </Text>
            <View style={styles.buttons}>
              <Button kind="outline" label={cancelLabel} onPress={onCancel} style={styles.button} />
              <Button kind="danger" label={confirmLabel} onPress={onConfirm} style={styles.button} />
            </View>
          </Card>
        </SafeAreaView>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: SCRIM, opacity: SCRIM_OPACITY },
  centre: { flexGrow: 1, justifyContent: 'center', padding: SPACE.gutter },
  dialog: { width: '100%', maxWidth: 380, alignSelf: 'center', padding: 20, borderRadius: RADIUS.dialog },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.gap, marginTop: SPACE.tiny },
  button: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
});
