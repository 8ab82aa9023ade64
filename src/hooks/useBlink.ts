import type { Light } from '../domain/light';
import { useHouse } from './useHouse';
import { useToast } from './useToast';

/** Makes a light blink, and says so, since the light may be in another room. */
export function useBlink(): (light: Light) => void {
  const { actions } = useHouse();
  const toast = useToast();
  return ({ id, name }) => void actions.blink(id).then((refusal) => toast(refusal ?? `${name} is blinking`));
}
