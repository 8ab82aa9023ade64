import { useState } from 'react';
import { version } from '../../../package.json';
import { Card } from '../../components/Card';
import { Dialog } from '../../components/Dialog';
import { ListCard } from '../../components/ListCard';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Segmented, type Segment } from '../../components/Segmented';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import type { ThemeChoice } from '../../domain/settings';
import { useAppActions, useAppState } from '../../hooks/useApp';
import { useToast } from '../../hooks/useToast';
import type { ScreenProps } from '../routes';

const THEMES: readonly Segment<ThemeChoice>[] = [
  { value: 'system', label: 'System', icon: 'phone-portrait-outline' },
  { value: 'light', label: 'Light', icon: 'sunny' },
  { value: 'dark', label: 'Dark', icon: 'moon' },
];

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { setTheme, setDemoMode, resetDemo, clearAllData } = useAppActions();
  const { theme, demoMode } = useAppState(({ settings }) => settings);
  const toast = useToast();
  const [clearing, setClearing] = useState(false);

  async function clear() {
    await clearAllData();
    navigation.reset({ routes: [{ name: 'Welcome' }] });
  }

  return (
    <Screen
      title="Settings"
      overlay={
        clearing && (
          <Dialog
            title="Clear all data?"
            message="This phone forgets every light, group, scene and favourite. The lights keep running as they are."
            confirmLabel="Clear"
            onConfirm={() => void clear()}
            onCancel={() => setClearing(false)}
          />
        )
      }
    >
      <Card title="Theme" icon="contrast">
        <Segmented label="Theme" segments={THEMES} value={theme} onChange={setTheme} />
      </Card>
      <ListCard>
        <SwitchRow
          icon="play-circle"
          title="Demo Mode"
          detail="Try every screen with simulated lights"
          on={demoMode}
          onChange={(on) => void setDemoMode(on)}
        />
        <Row
          icon="refresh"
          title="Reset demo data"
          detail="Your own lights are not touched"
          onPress={() => void resetDemo().then(() => toast('The demo has been reset'))}
        />
        <Row
          icon="trash-outline"
          tone="error"
          title="Clear all data"
          detail="Start again from a fresh install"
          onPress={() => setClearing(true)}
        />
      </ListCard>
      <Card title="Privacy" icon="shield-checkmark">
        <Text tone="secondary">
          Glowsill has no account, never uses the internet and collects nothing. It talks only to your own
          lights, over Bluetooth, and keeps your choices on this phone.
        </Text>
      </Card>
      <Card
        title="About"
        icon="information-circle"
        aside={
          <Text type="caption" tone="secondary">
            Version {version}
          </Text>
        }
      >
        <Text tone="secondary">
          Glowsill is the remote control for solar-powered window lights. It sets how they look, and they
          carry on by themselves when your phone is away.
        </Text>
      </Card>
    </Screen>
  );
}
