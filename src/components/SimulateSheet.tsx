import type { Simulation } from '../domain/simulation';
import { useHouseState } from '../hooks/useHouse';
import { LightRow } from './LightRow';
import { Row } from './Row';
import { Sheet } from './Sheet';
import { SimulationControls } from './SimulationControls';
import { Text } from './Text';

type Props = Readonly<{ simulation: Simulation; onClose: () => void }>;

export function SimulateSheet({ simulation, onClose }: Props) {
  const entries = useHouseState(({ lights }) => Object.values(lights));
  return (
    <Sheet title="Simulate" onClose={onClose}>
      <Text type="caption" tone="secondary" centred>
        See in a moment what takes a real light a day.
      </Text>
      <SimulationControls
        simulation={simulation}
        renderLight={({ serial, advertisedName }) => {
          const entry = entries.find(({ light }) => light.serial === serial);
          return entry ? <LightRow entry={entry} /> : <Row title={advertisedName} detail="Not added yet" />;
        }}
      />
    </Sheet>
  );
}
