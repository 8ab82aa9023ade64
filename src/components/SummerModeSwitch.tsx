import type { LightEntry } from '../domain/entry';
import { SUMMER_MODE_LABEL } from '../domain/labels';
import { summarise } from '../domain/summary';
import { useHouse } from '../hooks/useHouse';
import { SwitchRow } from './SwitchRow';

export function SummerModeSwitch({ entries }: Readonly<{ entries: readonly LightEntry[] }>) {
  const { actions } = useHouse();
  const { summerMode: count, total } = summarise(entries);
  return (
    <SwitchRow
      icon="moon"
      title="Summer Mode"
      detail={
        count > 0 && count < total ? `${SUMMER_MODE_LABEL} for ${count} of ${total}` : SUMMER_MODE_LABEL
      }
      on={count === total}
      onChange={(summerMode) =>
        actions.editLights(
          entries.map(({ light }) => light.id),
          { summerMode },
        )
      }
    />
  );
}
