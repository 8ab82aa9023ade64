import { NOTHING_PENDING } from '../domain/edits';
import type { LightEntry } from '../domain/entry';
import type { DeviceInfo, LightSettings } from '../domain/light';
import { refuseName, tidyName } from '../domain/names';
import { isoNow, type Cancel } from '../services/phone/clock';
import { toSettings } from '../services/sync/airState';
import { asTransportError } from '../services/transport/TransportError';
import { changeLights, nextCreatedAt } from './changes';
import { takenNames, type Introduction, type Refusal } from './House';
import type { HouseContext } from './HouseContext';

/** Time enough to think of a name. The light stops by itself, should the phone never tell it to. */
const NAMING_BLINK_SECONDS = 120;

function addLight(
  { store, clock, newId, isDemo }: HouseContext,
  identity: DeviceInfo & { bleId: string },
  reported: LightSettings,
  name: string,
): Refusal {
  const state = store.getState();
  const refusal = refuseName(name, takenNames(state));
  const siblings = Object.values(state.lights).map(({ light }) => light);
  if (refusal || siblings.some(({ serial }) => serial === identity.serial)) return refusal;

  const light = {
    ...identity,
    id: newId(),
    name: tidyName(name),
    groupId: null,
    lastSeen: isoNow(clock),
    createdAt: nextCreatedAt(siblings, clock.now()),
    isDemo,
  };
  const entry: LightEntry = {
    light,
    reported,
    pending: NOTHING_PENDING,
    energy: null,
    connection: 'connecting',
  };
  store.setState({ lights: { ...state.lights, [light.id]: entry } });
  return null;
}

/** Meets a found light: pairs, learns who it is and how it looks, and has it blink until it is named. */
export function introduce(
  context: HouseContext,
  bleId: string,
  onResult: (introduction: Introduction) => void,
): Cancel {
  const { store, sync, transport } = context;
  const pairing = sync.borrow(bleId, 'pairing');
  const naming = sync.borrow(bleId, 'blink');
  let blinking = false;
  let ended = false;

  function end() {
    if (ended) return;
    ended = true;
    pairing.release();
    if (blinking) void transport.blink(bleId, 0).catch(asTransportError).finally(naming.release);
    else naming.release();
  }

  async function meet(): Promise<Introduction> {
    await pairing.linked();
    const identity = { ...(await transport.readInfo(bleId)), bleId };
    const reported = toSettings(await transport.readState(bleId));
    const known = Object.values(store.getState().lights).find(
      ({ light }) => light.serial === identity.serial,
    )?.light;
    if (known) {
      changeLights(store, { [known.id]: { light: { ...known, ...identity } } });
      return { kind: 'relinked', name: known.name };
    }
    blinking = !ended;
    if (blinking) await transport.blink(bleId, NAMING_BLINK_SECONDS);
    return {
      kind: 'new',
      save(name) {
        const refusal = addLight(context, identity, reported, name);
        if (!refusal) end();
        return refusal;
      },
    };
  }

  void meet()
    .catch((error: unknown): Introduction => ({ kind: 'failed', reason: asTransportError(error).message }))
    .then((introduction) => {
      if (ended) return;
      if (introduction.kind === 'new') pairing.release();
      else end();
      onResult(introduction);
    });
  return end;
}
