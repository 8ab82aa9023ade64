import { isPaused, stateOf, type LightEntry } from '../domain/entry';
import { useHouse } from '../hooks/useHouse';
import type { Power } from './PowerButton';

/** One light's own switch, which a pause disables. */
export function usePowerOf(): (entry: LightEntry) => Power {
  const { actions } = useHouse();
  return (entry) => ({
    name: entry.light.name,
    on: stateOf(entry).on,
    disabled: isPaused(entry),
    onChange: (on) => actions.editLights([entry.light.id], { on }),
  });
}
