import { useEffect, useState } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import type { Advice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useBluetoothAdvice } from '../../components/useBluetoothAdvice';
import { useHouse, useHouseState } from '../../hooks/useHouse';
import type { ScreenProps } from '../routes';
import { FoundRow } from './FoundRow';
import { NamingSheet } from './NamingSheet';
import { Radar } from './Radar';
import { useAdding } from './useAdding';

export function ScanScreen({ navigation }: ScreenProps<'Scan'>) {
  const { actions } = useHouse();
  const [scans, setScans] = useState(0);
  useEffect(() => actions.startScan(), [actions, scans]);

  const { found, timedOut } = useHouseState(({ scan }) => scan);
  const names = useHouseState(({ lights }) =>
    Object.fromEntries(Object.values(lights).map(({ light }) => [light.bleId, light.name])),
  );
  const newIds = found.map(({ bleId }) => bleId).filter((bleId) => !names[bleId]);
  const { current, naming, failures, add } = useAdding(navigation.popToTop);

  const nothingFound: Required<Advice> = {
    icon: 'search',
    title: 'No lights found',
    message: 'Stand close to a charged light, and check that no other phone is using it.',
    actions: [{ label: 'Retry', onPress: () => setScans(scans + 1) }],
  };
  const advice = useBluetoothAdvice() ?? (timedOut && found.length === 0 ? nothingFound : null);

  return (
    <Screen
      title="Add a light"
      footer={
        !advice &&
        !current &&
        newIds.length > 1 && <Button label="Add all" icon="duplicate-outline" onPress={() => add(newIds)} />
      }
      overlay={naming && <NamingSheet key={current} {...naming} />}
    >
      {advice ? (
        <EmptyState {...advice}>
          {advice.actions.map((action, index) => (
            <Button key={action.label} {...action} kind={index === 0 ? 'primary' : 'outline'} />
          ))}
        </EmptyState>
      ) : (
        <>
          <Radar />
          <Text tone="secondary" centred>
            {timedOut && newIds.length === 0 ? 'No new lights nearby' : 'Looking for lights nearby'}
          </Text>
          {found.map((light) => (
            <FoundRow
              key={light.bleId}
              light={light}
              addedAs={names[light.bleId]}
              connecting={light.bleId === current && !naming}
              failure={failures[light.bleId]}
              onAdd={() => add([light.bleId])}
            />
          ))}
        </>
      )}
    </Screen>
  );
}
