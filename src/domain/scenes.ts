import { sameColour } from './colour';
import type { Edit } from './edits';
import { stateOf, type LightEntries } from './entry';
import { lookOf, type LightSettings, type Look } from './light';

export const MAX_SCENES = 12;
export const SCENES_FULL = `There is room for ${MAX_SCENES} scenes. Delete one first.`;

/** `on` is null where Summer Mode, not the owner, had set the power. */
export type SceneLook = Look & Readonly<{ lightId: string; on: boolean | null }>;

export type Scene = Readonly<{ id: string; name: string; looks: readonly SceneLook[]; createdAt: string }>;

export const captureLooks = (lights: LightEntries): SceneLook[] =>
  Object.values(lights)
    .map(stateOf)
    .map((state) => ({ ...lookOf(state), lightId: state.lightId, on: state.summerMode ? null : state.on }));

export const sceneEdit = (saved: SceneLook, present: LightSettings): Edit => ({
  ...lookOf(saved),
  ...(saved.on !== null && !present.summerMode && { on: saved.on }),
});

/** Whether applying the scene would change nothing. */
export const isSceneShowing = ({ looks }: Scene, lights: LightEntries): boolean =>
  looks.length > 0 &&
  looks.every((saved) => {
    const entry = lights[saved.lightId];
    if (!entry) return true;
    const present = stateOf(entry);
    const { on = present.on } = sceneEdit(saved, present);
    return (
      on === present.on &&
      sameColour(saved, present) &&
      saved.brightness === present.brightness &&
      saved.effect === present.effect
    );
  });

export const litColours = ({ looks }: Scene): SceneLook[] => looks.filter(({ on }) => on !== false);
