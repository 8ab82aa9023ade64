import { StyleSheet, View } from 'react-native';
import { Notice, type Advice } from '../../components/Notice';
import { useBluetoothAdvice } from '../../components/useBluetoothAdvice';
import { useAppActions, useAppState } from '../../hooks/useApp';
import { SPACE } from '../../theme/metrics';

const LOAD_TROUBLES = {
  damaged: {
    title: 'A saved record was damaged',
    message: 'It has been set aside, and the rest loaded. If a light is missing, add it again.',
  },
  newer: {
    title: 'Saved by a newer Glowsill',
    message: 'Some records need a newer version of the app. They are kept as they are until you update.',
  },
  unreadable: {
    title: 'Saved data could not be read',
    message: 'Nothing has been overwritten. Close Glowsill and open it again.',
  },
};

export function HomeNotices() {
  const { dismissTrouble } = useAppActions();
  const bluetooth = useBluetoothAdvice();
  const storage = useAppState(({ storageTroubles }) => storageTroubles)
    .filter((trouble) => trouble !== 'unsaved')
    .map((trouble): Advice => ({
      ...LOAD_TROUBLES[trouble],
      icon: 'warning',
      actions: [{ label: 'Dismiss', onPress: () => dismissTrouble(trouble) }],
    }));
  return (bluetooth ? [bluetooth, ...storage] : storage).map((advice) => (
    <View key={advice.title} style={styles.notice}>
      <Notice {...advice} />
    </View>
  ));
}

const styles = StyleSheet.create({ notice: { paddingBottom: SPACE.gap } });
