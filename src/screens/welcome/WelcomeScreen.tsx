import { StatusBar } from 'expo-status-bar';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { Wordmark } from '../../components/Wordmark';
import { useAppActions } from '../../hooks/useApp';
import { COLUMN, SPACE } from '../../theme/metrics';
import type { ScreenProps } from '../routes';
import { LitHouse } from './LitHouse';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { finishWelcome, setDemoMode } = useAppActions();
  const { bottom } = useSafeAreaInsets();

  function addLight() {
    finishWelcome();
    navigation.reset({ index: 1, routes: [{ name: 'Home' }, { name: 'Scan' }] });
  }

  async function tryDemo() {
    await setDemoMode(true);
    navigation.reset({ routes: [{ name: 'Home' }] });
  }

  return (
    <ScrollView bounces={false} contentContainerStyle={styles.page}>
      <StatusBar style="light" />
      <LitHouse />
      <View style={[styles.column, { paddingBottom: Math.max(bottom, SPACE.gutter) }]}>
        <View style={styles.words}>
          <View>
            <Wordmark />
            <Text type="field" tone="secondary" centred>
              Every window, lit by the sun
            </Text>
          </View>
          <Card>
            <Row
              leading={<Icon name="bluetooth" size={24} tone="link" />}
              title="Why we ask for Bluetooth"
              detail="It is how your phone finds and talks to your lights. No account, no internet, no tracking."
            />
          </Card>
        </View>
        <Button label="Add a light" icon="add" onPress={addLight} />
        <Button kind="outline" label="Try demo" icon="play-outline" onPress={() => void tryDemo()} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  column: {
    ...COLUMN,
    flexGrow: 1,
    gap: SPACE.gap,
    paddingTop: SPACE.small,
    paddingHorizontal: SPACE.gutter,
  },
  words: { flexGrow: 1, justifyContent: 'space-evenly', gap: SPACE.gap },
});
