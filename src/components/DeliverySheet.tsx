import { canDiscard } from '../domain/edits';
import { deliveryOf, type Delivery } from '../domain/entry';
import { describeDelivery } from '../domain/labels';
import { useHouse, useLights } from '../hooks/useHouse';
import type { Tone } from '../theme/palettes';
import { Divider } from './Divider';
import { Icon, type IconName } from './Icon';
import { LightRow } from './LightRow';
import { Notice } from './Notice';
import { Sheet } from './Sheet';
import { SummerModeSwitch } from './SummerModeSwitch';
import { TextButton } from './TextButton';

const MARKS: Readonly<Record<Delivery, { name: IconName; tone: Tone }>> = {
  upToDate: { name: 'checkmark-circle', tone: 'good' },
  sending: { name: 'arrow-up-circle-outline', tone: 'link' },
  pending: { name: 'time-outline', tone: 'warning' },
};

type Props = Readonly<{ title: string; lightIds: readonly string[]; onClose: () => void }>;

/** Which lights have what was asked of them, and which are still to get it. */
export function DeliverySheet({ title, lightIds, onClose }: Props) {
  const { actions } = useHouse();
  const entries = useLights(lightIds);
  return (
    <Sheet title={title} onClose={onClose}>
      <SummerModeSwitch entries={entries} />
      <Divider />
      {entries.map((entry) => {
        const { id, name } = entry.light;
        const delivery = deliveryOf(entry);
        return (
          <LightRow
            key={id}
            entry={entry}
            detail={describeDelivery(entry)}
            trailing={
              <>
                {delivery === 'pending' && canDiscard(entry.pending) && (
                  <TextButton
                    label="Discard"
                    aria-label={`Discard the change to ${name}`}
                    onPress={() => actions.discardPending(id)}
                  />
                )}
                <Icon {...MARKS[delivery]} size={24} />
              </>
            }
          />
        );
      })}
      {entries.some((entry) => deliveryOf(entry) === 'pending') && (
        <Notice
          tone="info"
          icon="walk"
          message="Walk towards a waiting light with the app open, and it is ticked off as it catches up."
        />
      )}
    </Sheet>
  );
}
