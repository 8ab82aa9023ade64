import { useCallback, useState } from 'react';
import { DeliverySheet } from '../../components/DeliverySheet';
import { Notice } from '../../components/Notice';
import { Pill } from '../../components/Pill';
import { useScroller } from '../../components/Screen';
import { TextButton } from '../../components/TextButton';
import type { Edit } from '../../domain/edits';
import { describeColour, describeLook, withUnsent } from '../../domain/labels';
import { lookOf } from '../../domain/light';
import { useGroupView } from '../../hooks/useGroupView';
import { useHouse } from '../../hooks/useHouse';
import type { ScreenProps } from '../routes';
import { ControlScreen } from './ControlScreen';
import { ModeCard } from './ModeCard';

export function GroupControlScreen({ navigation, route: { params } }: ScreenProps<'GroupControl'>) {
  const { groupId } = params;
  const { actions } = useHouse();
  const view = useGroupView(groupId);
  const scroller = useScroller();
  const [listing, setListing] = useState(false);
  const edit = useCallback((change: Edit) => actions.editGroup(groupId, change), [actions, groupId]);
  if (!view) return null;
  const { group, look, summary, power } = view;
  const { on, total, upToDate } = summary;
  return (
    <ControlScreen
      title={group.name}
      lightIds={group.lightIds}
      look={look}
      onEdit={edit}
      scroller={scroller}
      action={<TextButton label="Edit" onPress={() => navigation.navigate('GroupEditor', params)} />}
      above={
        <>
          {look.mixed && (
            <Notice
              tone="info"
              icon="color-palette"
              message={`These lights differ. The group’s own look is ${describeColour(look)}, ${describeLook(look)}.`}
              actions={[{ label: 'Apply to all', onPress: () => edit(lookOf(look)) }]}
            />
          )}
          <ModeCard
            groupId={groupId}
            lightIds={group.lightIds}
            mode={group.mode}
            isStill={look.effect === 'solid'}
            scroller={scroller}
          />
        </>
      }
      footer={
        <Pill
          power={power}
          title={on === 0 ? 'Off' : on === total ? 'On' : `${on} of ${total} on`}
          detail={withUnsent(`${upToDate} of ${total} up to date`, summary)}
          onOpen={() => setListing(true)}
        />
      }
      overlay={
        listing && (
          <DeliverySheet title={group.name} lightIds={group.lightIds} onClose={() => setListing(false)} />
        )
      }
    />
  );
}
