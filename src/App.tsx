import { useFonts } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, useState } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { ToastHost } from './components/ToastHost';
import { AppContext, useAppState } from './hooks/useApp';
import { HouseContext } from './hooks/useHouse';
import { CrashBoundary } from './screens/CrashBoundary';
import { Navigator } from './screens/Navigator';
import { createAppModel } from './store/createAppModel';
import { viewOf } from './store/houseView';
import type { Outside } from './store/Outside';
import { PALETTES } from './theme/palettes';
import { SchemeContext } from './theme/scheme';
import { FONTS } from './theme/type';

function ThemedScreens() {
  const theme = useAppState(({ settings }) => settings.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? systemScheme : theme;
  const { page } = PALETTES[scheme];
  useEffect(() => void setBackgroundColorAsync(page), [page]);
  useEffect(() => hideSplash(), []);
  return (
    <SchemeContext value={scheme}>
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: page }}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
          <CrashBoundary>
            <ToastHost>
              <Navigator />
            </ToastHost>
          </CrashBoundary>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </SchemeContext>
  );
}

/** It draws nothing until the settings and fonts are in, so the first frame already has both. */
export function App(outside: Outside) {
  const [model] = useState(() => createAppModel(outside));
  useEffect(() => {
    void model.open();
    return () => void model.close();
  }, [model]);
  const house = useStore(model.store, (state) => state.house);
  const view = useMemo(() => house && viewOf(house), [house]);
  const [fontsLoaded, fontError] = useFonts(FONTS);
  if (!view || !(fontsLoaded || fontError)) return null;
  return (
    <AppContext value={model}>
      <HouseContext value={view}>
        <ThemedScreens />
      </HouseContext>
    </AppContext>
  );
}
