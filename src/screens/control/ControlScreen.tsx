import { useEffect, useState, type ReactNode } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { Card } from '../../components/Card';
import { ColourCard } from '../../components/look/ColourCard';
import { EffectCard } from '../../components/look/EffectCard';
import { FineTuneSheet } from '../../components/look/FineTuneSheet';
import { Preview } from '../../components/look/Preview';
import { Screen, type ScreenFrame } from '../../components/Screen';
import { SummerModeSwitch } from '../../components/SummerModeSwitch';
import type { Colour } from '../../domain/colour';
import type { Edit } from '../../domain/edits';
import type { GroupLook } from '../../domain/groups';
import { describeGroupLook } from '../../domain/labels';
import { useHouse, useLights } from '../../hooks/useHouse';
import { useAttention } from '../../hooks/useLinks';

type Props = ScreenFrame &
  Readonly<{
    /** This and `onEdit` must be stable. */
    lightIds: readonly string[];
    onEdit: (edit: Edit) => void;
    look: GroupLook;
    above?: ReactNode;
    /** Beneath the controls, where coming and going shifts none of them. */
    notices?: ReactNode;
    below?: ReactNode;
  }>;

/** The controls that one light and a group share. */
export function ControlScreen({ lightIds, onEdit, look, above, notices, below, overlay, ...frame }: Props) {
  const { actions } = useHouse();
  const entries = useLights(lightIds);
  const finger = useSharedValue<Colour | null>(null);
  const [fineTuning, setFineTuning] = useState(false);
  useAttention(lightIds);
  useEffect(() => actions.reconnect(lightIds), [actions, lightIds]);
  return (
    <Screen
      {...frame}
      pinned={<Preview entries={entries} caption={describeGroupLook(look)} finger={finger} />}
      overlay={
        fineTuning ? (
          <FineTuneSheet colour={look} onChange={onEdit} onClose={() => setFineTuning(false)} />
        ) : (
          overlay
        )
      }
    >
      {above}
      <ColourCard colour={look} finger={finger} onChange={onEdit} onFineTune={() => setFineTuning(true)} />
      <EffectCard
        brightness={look.mixedBrightness ? null : look.brightness}
        effect={look.mixedEffect ? null : look.effect}
        onEdit={onEdit}
      />
      {notices}
      <Card>
        <SummerModeSwitch entries={entries} />
      </Card>
      {below}
    </Screen>
  );
}
