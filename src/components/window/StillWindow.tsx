import { View } from 'react-native';
import { isShining, stateOf, type LightEntry } from '../../domain/entry';
import { glowStyle, paneStyle, strengthOf } from './glow';
import { WindowFrame } from './WindowFrame';

export function StillWindow({ entry, size }: Readonly<{ entry: LightEntry; size: number }>) {
  const state = stateOf(entry);
  return (
    <WindowFrame size={size}>
      {isShining(entry) && (
        <View style={[paneStyle(size), glowStyle(state, size), { opacity: strengthOf(state.brightness) }]} />
      )}
    </WindowFrame>
  );
}
