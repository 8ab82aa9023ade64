import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useAppState } from '../hooks/useApp';
import { usePalette } from '../theme/scheme';
import { GroupControlScreen } from './control/GroupControlScreen';
import { LightControlScreen } from './control/LightControlScreen';
import { DeviceInfoScreen } from './deviceInfo/DeviceInfoScreen';
import { EnergyScreen } from './energy/EnergyScreen';
import { FirmwareScreen } from './firmware/FirmwareScreen';
import { GroupEditorScreen } from './groupEditor/GroupEditorScreen';
import { HomeScreen } from './home/HomeScreen';
import { RestWhileCovered } from './RestWhileCovered';
import type { Routes } from './routes';
import { ScanScreen } from './scan/ScanScreen';
import { SettingsScreen } from './settings/SettingsScreen';
import { WelcomeScreen } from './welcome/WelcomeScreen';

const Stack = createNativeStackNavigator<Routes>();

// From iOS 26 a swipe anywhere goes back, which would take drags from the wheel.
const OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export function Navigator() {
  const onboarded = useAppState(({ settings }) => settings.onboarded);
  const { page } = usePalette();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }),
    [page],
  );
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        initialRouteName={onboarded ? 'Home' : 'Welcome'}
        screenOptions={OPTIONS}
        screenLayout={({ children }) => <RestWhileCovered>{children}</RestWhileCovered>}
      >
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="Scan" component={ScanScreen} />
        <Stack.Screen name="LightControl" component={LightControlScreen} />
        <Stack.Screen name="GroupControl" component={GroupControlScreen} />
        <Stack.Screen name="GroupEditor" component={GroupEditorScreen} />
        <Stack.Screen name="Energy" component={EnergyScreen} />
        <Stack.Screen name="DeviceInfo" component={DeviceInfoScreen} />
        <Stack.Screen name="FirmwareUpdate" component={FirmwareScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
