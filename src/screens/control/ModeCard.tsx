import { memo, useCallback, useState } from 'react';
import Sortable, { type SortableGridRenderItem } from 'react-native-sortables';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import type { Scroller } from '../../components/Screen';
import { Segmented, type Segment } from '../../components/Segmented';
import { Text } from '../../components/Text';
import { countLights, MODE_LABELS } from '../../domain/labels';
import type { GroupMode } from '../../domain/light';
import { useHouse } from '../../hooks/useHouse';
import { MemberRow } from './MemberRow';

const MODES: readonly Segment<GroupMode>[] = [
  { value: 'flow', label: MODE_LABELS.flow, icon: 'arrow-forward' },
  { value: 'free', label: MODE_LABELS.free, icon: 'shuffle' },
];
/** A longer list would bury the wheel. */
const LONGEST_OPEN_LIST = 4;

type Props = Readonly<{
  groupId: string;
  lightIds: readonly string[];
  mode: GroupMode;
  isStill: boolean;
  scroller: Scroller;
}>;

export const ModeCard = memo(function ModeCard({ groupId, lightIds, mode, isStill, scroller }: Props) {
  const { setGroupMode, reorderGroup } = useHouse().actions;
  const [unfolded, setUnfolded] = useState(false);
  const folds = lightIds.length > LONGEST_OPEN_LIST;

  const renderMember = useCallback<SortableGridRenderItem<string>>(
    ({ item: lightId, index }) => {
      const others = lightIds.filter((id) => id !== lightId);
      const earlier = [...others.slice(0, index - 1), lightId, ...others.slice(index - 1)];
      return (
        <MemberRow lightId={lightId} position={index + 1} onMoveUp={() => reorderGroup(groupId, earlier)} />
      );
    },
    [groupId, lightIds, reorderGroup],
  );

  return (
    <Card>
      <Segmented
        label="Mode"
        segments={MODES}
        value={mode}
        onChange={(chosen) => setGroupMode(groupId, chosen)}
      />
      {mode === 'free' ? (
        <Text type="caption" tone="secondary">
          Every light runs the effect at its own rhythm.
        </Text>
      ) : (
        <>
          {isStill && (
            <Text type="caption" tone="warning">
              Flow needs a moving effect. Choose one below.
            </Text>
          )}
          {folds && (
            <Row
              title="Order"
              detail={countLights(lightIds.length)}
              aria-expanded={unfolded}
              trailing={<Icon name={unfolded ? 'chevron-up' : 'chevron-down'} size={18} />}
              onPress={() => setUnfolded(!unfolded)}
            />
          )}
          {(unfolded || !folds) && (
            <>
              <Text type="caption" tone="secondary">
                The effect travels in this order. Drag a handle to change it, or tap a light to make it blink.
              </Text>
              <Sortable.Grid
                data={[...lightIds]}
                renderItem={renderMember}
                onDragEnd={({ data }) => reorderGroup(groupId, data)}
                customHandle
                dragActivationDelay={0}
                enableActiveItemSnap={false}
                activeItemScale={1.03}
                overDrag="vertical"
                rowGap={6}
                scrollableRef={scroller}
              />
            </>
          )}
        </>
      )}
    </Card>
  );
});
