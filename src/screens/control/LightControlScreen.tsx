import { useCallback, useMemo } from 'react';
import { Battery } from '../../components/Battery';
import { IconButton } from '../../components/IconButton';
import { LinkRow } from '../../components/LinkRow';
import { ListCard } from '../../components/ListCard';
import { Pill } from '../../components/Pill';
import { PowerNotice } from '../../components/PowerNotice';
import { usePowerOf } from '../../components/usePowerOf';
import type { Edit } from '../../domain/edits';
import { stateOf } from '../../domain/entry';
import { groupLook } from '../../domain/groups';
import { describeDelivery, describePower } from '../../domain/labels';
import { useHouse, useLight } from '../../hooks/useHouse';
import type { ScreenProps } from '../routes';
import { ControlScreen } from './ControlScreen';
import { ReachNotice } from './ReachNotice';

export function LightControlScreen({
  navigation: { navigate },
  route: { params },
}: ScreenProps<'LightControl'>) {
  const { actions } = useHouse();
  const entry = useLight(params.lightId);
  const powerOf = usePowerOf();
  const lightIds = useMemo(() => [params.lightId], [params.lightId]);
  const edit = useCallback((change: Edit) => actions.editLights(lightIds, change), [actions, lightIds]);
  if (!entry) return null;
  const { light, energy } = entry;
  const state = stateOf(entry);
  return (
    <ControlScreen
      title={light.name}
      lightIds={lightIds}
      look={groupLook(state, [state])}
      onEdit={edit}
      action={
        <IconButton
          icon="flash-outline"
          label="Battery and charging"
          onPress={() => navigate('Energy', params)}
        />
      }
      notices={
        <>
          <PowerNotice entry={entry} />
          <ReachNotice entry={entry} />
        </>
      }
      below={
        <ListCard>
          <LinkRow
            icon="flash"
            title="Energy"
            detail="Battery, charging and the last 7 days"
            onPress={() => navigate('Energy', params)}
          />
          <LinkRow
            icon="information-circle"
            title="Device Info"
            detail="Rename, blink or remove"
            onPress={() => navigate('DeviceInfo', params)}
          />
          <LinkRow
            icon="download"
            title="Firmware Update"
            detail={`Version ${light.firmware}`}
            onPress={() => navigate('FirmwareUpdate', params)}
          />
        </ListCard>
      }
      footer={
        <Pill
          power={powerOf(entry)}
          title={describePower(entry)}
          detail={describeDelivery(entry)}
          trailing={<Battery pct={energy?.batteryPct ?? null} />}
        />
      }
    />
  );
}
