import { ScrollView, StyleSheet } from 'react-native';
import { Card } from '../../src/components/Card';
import { SimulationControls } from '../../src/components/SimulationControls';
import { TextButton } from '../../src/components/TextButton';
import { Toggles } from '../../src/components/Toggles';
import { useAnimationTime } from '../../src/hooks/useAnimationTime';
import { useNow } from '../../src/hooks/useNow';
import { SPACE } from '../../src/theme/metrics';
import { sampleFirmware } from '../simulator/firmwareFile';
import { download } from './browserFiles';
import type { Lab } from './Lab';
import { LabLight } from './LabLight';

const FEW_LINKS = 3;
const SMALL_MTU = 23;

export function LabPanel({ lab }: Readonly<{ lab: Lab }>) {
  const { street, radio, phone } = lab;
  const time = useAnimationTime(true);
  // Tests and the console change the lab too, so the panel looks again rather than keep a copy.
  const now = useNow(250);
  const sample = sampleFirmware(street.memory.lights[0]?.info.firmware ?? '1.0.0');
  return (
    <ScrollView role="complementary" aria-label="Lab" contentContainerStyle={styles.panel}>
      <Card title="Virtual lights" icon="home">
        <SimulationControls
          simulation={street}
          lightStyle={styles.light}
          renderLight={({ serial }) => (
            <LabLight lab={lab} light={street.light(serial)} now={now} time={time} />
          )}
        />
      </Card>
      <Card
        title="Stand-in phone"
        icon="phone-portrait"
        aside={<TextButton label="Download sample firmware" onPress={() => void download(sample)} />}
      >
        <Toggles
          toggles={[
            {
              label: 'Bluetooth',
              on: lab.bluetoothOn,
              onChange: (bluetoothOn) => lab.setPhone({ bluetoothOn }),
            },
            {
              label: 'Permission',
              on: phone.permission === 'granted',
              onChange: (on) => lab.setPhone({ permission: on ? 'granted' : 'denied' }),
            },
            {
              label: 'App in front',
              on: phone.isForeground(),
              onChange: (foreground) => lab.setPhone({ foreground }),
            },
            {
              label: `Only ${FEW_LINKS} links`,
              on: radio.maxLinks === FEW_LINKS,
              onChange: (on) => lab.setPhone({ maxLinks: on ? FEW_LINKS : radio.model.maxLinks }),
            },
            {
              label: `MTU of ${SMALL_MTU}`,
              on: radio.maxMtu === SMALL_MTU,
              onChange: (on) => lab.setPhone({ mtu: on ? SMALL_MTU : radio.model.mtu.most }),
            },
          ]}
        />
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACE.gutter, padding: SPACE.wide },
  light: { width: 350, flexGrow: 1, maxWidth: 450 },
});
