import { useAnnouncement } from '../hooks/useAnnouncement';
import type { Refusal } from '../store/House';
import { Text } from './Text';

export function FieldError({ error }: Readonly<{ error: Refusal }>) {
  useAnnouncement(error);
  if (error === null) return null;
  return (
    <Text role="alert" tone="error">
      {error}
    </Text>
  );
}
