import { memo } from 'react';
import { StillWindow } from '../../components/window/StillWindow';
import { Terrace } from '../../components/window/Terrace';
import { describeGroupLook, describeLinks, MODE_LABELS } from '../../domain/labels';
import { useGroupView } from '../../hooks/useGroupView';
import { badgesOf, BEHAVIOURS, UNSENT } from './badges';
import { BANNER_HEIGHT, HomeCard } from './HomeCard';

type Props = Readonly<{ groupId: string; onOpen: (groupId: string) => void }>;

export const GroupCard = memo(function GroupCard({ groupId, onOpen }: Props) {
  const view = useGroupView(groupId);
  if (!view) return null;
  const { group, members, look, summary, power } = view;
  return (
    <HomeCard
      power={power}
      banner={
        <Terrace
          entries={members}
          height={BANNER_HEIGHT}
          renderWindow={(entry, size) => <StillWindow entry={entry} size={size} />}
        />
      }
      mode={MODE_LABELS[group.mode]}
      look={describeGroupLook(look)}
      unsent={badgesOf(UNSENT, members)}
      link={{ reachable: summary.connected + summary.nearby > 0, label: describeLinks(summary) }}
      batteryPct={summary.lowestBatteryPct}
      badges={badgesOf(BEHAVIOURS, members)}
      onOpen={() => onOpen(groupId)}
    />
  );
});
