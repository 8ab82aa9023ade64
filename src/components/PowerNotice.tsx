import { hasFault, isPaused, stateOf, type LightEntry } from '../domain/entry';
import { PAUSED_LABEL } from '../domain/labels';
import { Notice } from './Notice';

/** What to do about a light that has paused itself or reports a fault. */
export function PowerNotice({ entry }: Readonly<{ entry: LightEntry }>) {
  if (hasFault(entry)) {
    return (
      <Notice
        icon="warning"
        title="The light reports a fault"
        message="Check the panel’s and the adapter’s leads. If the fault stays, ask the light’s seller."
      />
    );
  }
  if (!isPaused(entry)) return null;
  return (
    <Notice
      icon="battery-dead"
      title={PAUSED_LABEL}
      message={
        stateOf(entry).summerMode
          ? 'Summer Mode uses solar energy alone. For light sooner, switch it off and plug in the adapter.'
          : 'Sunshine or the adapter will charge it.'
      }
    />
  );
}
