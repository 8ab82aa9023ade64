import { stateOf } from '../domain/entry';
import { refuseName, tidyName } from '../domain/names';
import { captureLooks, MAX_SCENES, sceneEdit, SCENES_FULL, type Scene } from '../domain/scenes';
import { commit, nextCreatedAt, replaced, withoutId } from './changes';
import type { SceneActions } from './House';
import type { HouseContext } from './HouseContext';

export function createSceneActions(context: HouseContext): SceneActions {
  const { store, clock, newId } = context;
  const change = (sceneId: string, fields: Partial<Scene>) =>
    store.setState({ scenes: replaced(store.getState().scenes, sceneId, fields) });
  const refuse = (name: string, others: readonly Scene[]) =>
    refuseName(
      name,
      others.map((scene) => scene.name),
    );

  return {
    saveScene(name) {
      const { scenes, lights } = store.getState();
      const refusal = scenes.length >= MAX_SCENES ? SCENES_FULL : refuse(name, scenes);
      if (refusal) return refusal;
      const createdAt = nextCreatedAt(scenes, clock.now());
      store.setState({
        scenes: [...scenes, { id: newId(), name: tidyName(name), looks: captureLooks(lights), createdAt }],
      });
      return null;
    },

    applyScene(sceneId) {
      const { scenes, lights } = store.getState();
      const looks = scenes.find(({ id }) => id === sceneId)?.looks ?? [];
      const edits = looks.flatMap((look) => {
        const entry = lights[look.lightId];
        return entry ? [[look.lightId, sceneEdit(look, stateOf(entry))] as const] : [];
      });
      commit(context, edits);
    },

    renameScene(sceneId, name) {
      const refusal = refuse(name, withoutId(store.getState().scenes, sceneId));
      if (!refusal) change(sceneId, { name: tidyName(name) });
      return refusal;
    },

    updateScene: (sceneId) => change(sceneId, { looks: captureLooks(store.getState().lights) }),

    deleteScene: (sceneId) => store.setState({ scenes: withoutId(store.getState().scenes, sceneId) }),
  };
}
