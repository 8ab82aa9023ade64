import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { ToastContext, type ShowToast, type ToastAction } from '../hooks/useToast';
import { COLUMN, row, SIZE, SPACE } from '../theme/metrics';
import { FLOATING_SHADOW } from '../theme/palettes';
import { usePalette } from '../theme/scheme';
import { Card } from './Card';
import { Text } from './Text';
import { TextButton } from './TextButton';

const SHOWN_MS = 6_000;

export function ToastHost({ children }: Readonly<{ children: ReactNode }>) {
  const [toast, setToast] = useState<{ message: string; action?: ToastAction } | null>(null);
  const show = useCallback<ShowToast>(
    (message, action) => setToast(message ? { message, action } : null),
    [],
  );
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  useAnnouncement(toast?.message);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={show}>
      {children}
      {toast && (
        <View style={[styles.place, { marginBottom: bottom }]}>
          <Card
            role="alert"
            style={[styles.toast, { backgroundColor: palette.infoGround, borderColor: palette.link }]}
          >
            <Text grow style={styles.message}>
              {toast.message}
            </Text>
            {toast.action && <TextButton {...toast.action} tone="info" />}
          </Card>
        </View>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    left: SPACE.gutter,
    right: SPACE.gutter,
    bottom: SIZE.pill + SPACE.wide,
    pointerEvents: 'box-none',
  },
  toast: { ...COLUMN, ...row(SPACE.gap), paddingVertical: 0, boxShadow: FLOATING_SHADOW },
  message: { paddingVertical: SPACE.gap },
});
