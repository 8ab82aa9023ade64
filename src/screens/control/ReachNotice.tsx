import { Notice, type Advice } from '../../components/Notice';
import { useBluetoothAdvice } from '../../components/useBluetoothAdvice';
import { canDiscard } from '../../domain/edits';
import type { Connection, LightEntry } from '../../domain/entry';
import { useHouse } from '../../hooks/useHouse';

/** Why a light cannot be reached, and what becomes of its changes. */
export function ReachNotice({ entry: { light, connection, pending } }: Readonly<{ entry: LightEntry }>) {
  const { reconnect, discardPending } = useHouse().actions;
  const byConnection: Partial<Record<Connection, Advice>> = {
    outOfRange: {
      icon: 'walk',
      message:
        'Changes are sent when the light is back in reach. Move closer, or check whether another phone is using it.',
      actions: [{ label: 'Retry', onPress: () => reconnect([light.id]) }],
    },
    needsNewerApp: { icon: 'alert-circle', message: 'Update Glowsill to control this light.' },
  };
  const advice = useBluetoothAdvice() ?? byConnection[connection];
  if (!advice) return null;
  const discard = canDiscard(pending) ? [{ label: 'Discard', onPress: () => discardPending(light.id) }] : [];
  return <Notice {...advice} actions={[...(advice.actions ?? []), ...discard]} />;
}
