import Ionicons from '@expo/vector-icons/Ionicons';
import type { Tone } from '../theme/palettes';
import { usePalette } from '../theme/scheme';

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = Readonly<{ name: IconName; size?: number; tone?: Tone }>;

export function Icon({ name, size = 20, tone = 'text' }: Props) {
  return <Ionicons name={name} size={size} color={usePalette()[tone]} aria-hidden />;
}
