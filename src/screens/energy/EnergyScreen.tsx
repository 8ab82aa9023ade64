import { PowerNotice } from '../../components/PowerNotice';
import { Screen } from '../../components/Screen';
import { useLight } from '../../hooks/useHouse';
import { useLiveEnergy } from '../../hooks/useLinks';
import type { ScreenProps } from '../routes';
import { HistoryCard } from './HistoryCard';
import { NowCard } from './NowCard';

export function EnergyScreen({ route: { params } }: ScreenProps<'Energy'>) {
  const entry = useLight(params.lightId);
  useLiveEnergy(params.lightId);
  if (!entry) return null;
  return (
    <Screen title="Energy" subtitle={entry.light.name}>
      <NowCard entry={entry} />
      <PowerNotice entry={entry} />
      <HistoryCard lightId={params.lightId} />
    </Screen>
  );
}
