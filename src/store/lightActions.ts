import { discardEdits } from '../domain/edits';
import { MIN_GROUP_SIZE } from '../domain/groups';
import { refuseName, tidyName } from '../domain/names';
import { asTransportError } from '../services/transport/TransportError';
import { changeLights, commit } from './changes';
import { rhythmEdits } from './groupActions';
import { takenNames, type LightActions } from './House';
import type { HouseContext } from './HouseContext';

const BLINK_SECONDS = 3;

export function createLightActions(context: HouseContext): LightActions {
  const { store, sync, transport, random } = context;
  const lightOf = (lightId: string) => store.getState().lights[lightId]?.light;

  return {
    editLights: (lightIds, edit) =>
      commit(
        context,
        lightIds.map((id) => [id, edit]),
      ),

    discardPending(lightId) {
      const entry = store.getState().lights[lightId];
      if (entry) changeLights(store, { [lightId]: { pending: discardEdits(entry.pending) } });
    },

    reconnect: (lightIds) => sync.retry(lightIds),

    attend: (lightIds) => sync.attend(lightIds),

    watchEnergy(lightId) {
      const light = lightOf(lightId);
      const lease = light && sync.borrow(light.bleId, 'energy');
      return () => lease?.release();
    },

    async blink(lightId) {
      const light = lightOf(lightId);
      if (!light) return null;
      const lease = sync.borrow(light.bleId, 'blink');
      try {
        await lease.linked();
        await transport.blink(light.bleId, BLINK_SECONDS);
        return null;
      } catch (error) {
        return asTransportError(error).message;
      } finally {
        lease.release();
      }
    },

    renameLight(lightId, name) {
      const light = lightOf(lightId);
      const refusal = refuseName(name, takenNames(store.getState(), lightId));
      if (light && !refusal)
        changeLights(store, { [lightId]: { light: { ...light, name: tidyName(name) } } });
      return refusal;
    },

    removeLight(lightId) {
      const state = store.getState();
      const { [lightId]: removed, ...lights } = state.lights;
      const { [lightId]: _, ...history } = state.history;
      const groupId = removed?.light.groupId;
      const groups = state.groups
        .map((group) =>
          group.id === groupId
            ? { ...group, lightIds: group.lightIds.filter((id) => id !== lightId) }
            : group,
        )
        .filter(({ lightIds }) => lightIds.length >= MIN_GROUP_SIZE);
      const scenes = state.scenes
        .map((scene) => ({ ...scene, looks: scene.looks.filter((look) => look.lightId !== lightId) }))
        .filter(({ looks }) => looks.length > 0);
      const shrunk = groups.find(({ id }) => id === groupId);
      commit(context, shrunk?.mode === 'flow' ? rhythmEdits(shrunk, random) : [], {
        lights,
        history,
        groups,
        scenes,
      });
    },
  };
}
