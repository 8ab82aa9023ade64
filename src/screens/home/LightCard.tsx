import { memo } from 'react';
import { usePowerOf } from '../../components/usePowerOf';
import { Swatch } from '../../components/window/Swatch';
import { isNear, isWithinReach, stateOf } from '../../domain/entry';
import { CONNECTION_LABELS, describeLook, describeReading } from '../../domain/labels';
import { useLight } from '../../hooks/useHouse';
import { badgesOf, BEHAVIOURS, UNSENT } from './badges';
import { HomeCard, SWATCH_SIZE } from './HomeCard';

type Props = Readonly<{ lightId: string; onOpen: (lightId: string) => void }>;

export const LightCard = memo(function LightCard({ lightId, onOpen }: Props) {
  const entry = useLight(lightId);
  const powerOf = usePowerOf();
  if (!entry) return null;
  const { energy } = entry;
  return (
    <HomeCard
      power={powerOf(entry)}
      swatch={<Swatch entry={entry} size={SWATCH_SIZE} />}
      look={describeLook(stateOf(entry))}
      unsent={badgesOf(UNSENT, [entry])}
      link={{ reachable: isNear(entry), label: CONNECTION_LABELS[entry.connection] }}
      batteryPct={energy?.batteryPct ?? null}
      age={energy && !isWithinReach(entry) ? describeReading(energy) : undefined}
      badges={badgesOf(BEHAVIOURS, [entry])}
      onOpen={() => onOpen(lightId)}
    />
  );
});
