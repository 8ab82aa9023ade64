import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useHouse } from './useHouse';

/** Asks for quick links to these lights while the screen is in front. */
export function useAttention(lightIds: readonly string[]): void {
  const { actions } = useHouse();
  useFocusEffect(useCallback(() => actions.attend(lightIds), [actions, lightIds]));
}

/** Keeps a light's energy reading fresh while the screen is in front. */
export function useLiveEnergy(lightId: string): void {
  const { actions } = useHouse();
  useFocusEffect(useCallback(() => actions.watchEnergy(lightId), [actions, lightId]));
}
