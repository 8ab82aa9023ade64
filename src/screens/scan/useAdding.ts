import { useEffect, useEffectEvent, useState } from 'react';
import { useHouse } from '../../hooks/useHouse';
import { useToast } from '../../hooks/useToast';
import type { Introduction, Refusal } from '../../store/House';

export type Naming = Readonly<{
  position: number;
  count: number;
  save: (name: string) => Refusal;
  onSaved: () => void;
  onSkip: () => void;
  onClose: () => void;
}>;

type Round = Readonly<{ bleIds: readonly string[]; index: number; save?: Naming['save'] }>;

const IDLE: Round = { bleIds: [], index: 0 };

/** Meets the chosen lights one by one. It finishes only if none failed, so that a failure stays in sight. */
export function useAdding(onFinished: () => void) {
  const { actions } = useHouse();
  const toast = useToast();
  const [{ bleIds, index, save }, setRound] = useState(IDLE);
  const [failures, setFailures] = useState<Readonly<Record<string, string>>>({});
  const current = bleIds[index];

  const skip = () => setRound({ bleIds, index: index + 1 });

  function moveOn() {
    skip();
    if (index === bleIds.length - 1 && Object.keys(failures).length === 0) onFinished();
  }

  const onIntroduced = useEffectEvent((bleId: string, introduction: Introduction) => {
    switch (introduction.kind) {
      case 'new':
        return setRound({ bleIds, index, save: introduction.save });
      case 'relinked':
        toast(`${introduction.name} is connected again`);
        return moveOn();
      case 'failed':
        setFailures({ ...failures, [bleId]: introduction.reason });
        return skip();
    }
  });

  useEffect(() => {
    if (current) return actions.introduce(current, (introduction) => onIntroduced(current, introduction));
  }, [actions, current]);

  const naming: Naming | undefined = save && {
    position: index + 1,
    count: bleIds.length,
    save,
    onSaved: moveOn,
    onSkip: skip,
    onClose: () => setRound(IDLE),
  };

  function add(chosen: readonly string[]) {
    setFailures({});
    setRound({ bleIds: chosen, index: 0 });
  }

  return { current, naming, failures, add };
}
