import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { App } from '../src/App';
import { systemClock } from '../src/services/phone/clock';
import { BleTransport } from '../src/services/transport/ble/BleTransport';
import { openLab, readLabOptions } from './lab/openLab';
import { Workbench } from './lab/Workbench';
import { openDemoLights } from './simulator';

const options = readLabOptions(location.search);
const lab = openLab(options);
const transport = new BleTransport(lab.createRadio, systemClock, options.windowChunks);
Object.assign(globalThis, { lab });

registerRootComponent(() => (
  <Workbench lab={lab}>
    <App
      transport={transport}
      phone={lab.phone}
      openDemoLights={openDemoLights}
      storage={AsyncStorage}
      clock={systemClock}
      random={Math.random}
      newId={randomUUID}
      maxLinks={options.appLinks}
    />
  </Workbench>
));
