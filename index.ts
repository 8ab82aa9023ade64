import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { BleManager } from 'react-native-ble-plx';
import { openDemoLights } from './dev/simulator';
import { App } from './src/App';
import { systemClock } from './src/services/phone/clock';
import { nativePhone } from './src/services/phone/nativePhone';
import { BleTransport } from './src/services/transport/ble/BleTransport';
import type { Outside } from './src/store/Outside';

const outside: Outside = {
  transport: new BleTransport(() => new BleManager(), systemClock),
  phone: nativePhone,
  openDemoLights,
  storage: AsyncStorage,
  clock: systemClock,
  random: Math.random,
  newId: randomUUID,
};

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, outside));
