import type { StoreApi } from 'zustand/vanilla';
import type { Colour } from '../domain/colour';
import type { Edit } from '../domain/edits';
import type { EnergyHour } from '../domain/energy';
import type { LightEntries } from '../domain/entry';
import type { FavoriteColor } from '../domain/favourites';
import type { FirmwareJob } from '../domain/firmware';
import type { Group, GroupDraft } from '../domain/groups';
import type { GroupMode } from '../domain/light';
import type { Scene } from '../domain/scenes';
import type { Simulation } from '../domain/simulation';
import type { Cancel } from '../services/phone/clock';
import type { Advertisement, Availability } from '../services/transport/LightTransport';

export type FoundLight = Omit<Advertisement, 'changeCounter'>;

export type HouseState = Readonly<{
  lights: LightEntries;
  groups: readonly Group[];
  favourites: readonly FavoriteColor[];
  scenes: readonly Scene[];
  /** By light id, oldest hour first. */
  history: Readonly<Record<string, readonly EnergyHour[]>>;
  /** `starting` until there is a light or a scan, since asking would raise the system's prompt. */
  bluetooth: Availability;
  /** Lights in the order first heard, those already added included. `timedOut` after 15 s of listening. */
  scan: Readonly<{ found: readonly FoundLight[]; timedOut: boolean }>;
  firmwareJob: FirmwareJob | null;
  refusedFile: Readonly<{ fileName: string; reason: string }> | null;
}>;

/** Why an action did nothing, in words to show, or null if it was done. */
export type Refusal = string | null;

export interface LightActions {
  editLights(lightIds: readonly string[], edit: Edit): void;
  discardPending(lightId: string): void;
  /** Starts the retries afresh for those that are out of range. */
  reconnect(lightIds: readonly string[]): void;
  blink(lightId: string): Promise<Refusal>;
  renameLight(lightId: string, name: string): Refusal;
  removeLight(lightId: string): void;
  /** While a screen that controls these lights is in front: they get spare links, and responsive ones. */
  attend(lightIds: readonly string[]): Cancel;
  /** Reads energy now and every 2 s, and brings the history up to date. */
  watchEnergy(lightId: string): Cancel;
}

export type Introduction =
  /** It is blinking, and awaits its name. */
  | Readonly<{ kind: 'new'; save: (name: string) => Refusal }>
  /** Its serial was known, so its record now has this Bluetooth id. */
  | Readonly<{ kind: 'relinked'; name: string }>
  | Readonly<{ kind: 'failed'; reason: string }>;

export interface ScanActions {
  /** Asks for access if need be, and fills `scan`. To retry, cancel and start again. */
  startScan(): Cancel;
  requestAccess(): void;
  /** Connects to a found light and reports once, unless cancelled first. Cancelling or saving ends the blinking. */
  introduce(bleId: string, onResult: (introduction: Introduction) => void): Cancel;
}

export type GroupSaved =
  Readonly<{ saved: true; groupId: string }> | Readonly<{ saved: false; name: Refusal; members: Refusal }>;

export interface GroupActions {
  saveGroup(draft: GroupDraft): GroupSaved;
  deleteGroup(groupId: string): void;
  /** "Apply to all" is this, with the group's whole look. */
  editGroup(groupId: string, edit: Edit): void;
  setGroupMode(groupId: string, mode: GroupMode): void;
  reorderGroup(groupId: string, lightIds: readonly string[]): void;
}

export interface FavouriteActions {
  saveFavourite(colour: Colour): Refusal;
  /** Returns the undo. */
  deleteFavourite(favouriteId: string): () => Refusal;
}

export interface SceneActions {
  saveScene(name: string): Refusal;
  applyScene(sceneId: string): void;
  renameScene(sceneId: string, name: string): Refusal;
  /** Replaces its looks with the present ones. */
  updateScene(sceneId: string): void;
  deleteScene(sceneId: string): void;
}

export interface FirmwareActions {
  /** Opens the system's file picker. Cancelling it changes nothing. */
  pickFirmware(lightId: string): Promise<void>;
  /** Null where no sample is on offer. */
  readonly pickSampleFirmware: ((lightId: string) => Promise<void>) | null;
  /** Also the way to retry. */
  startUpdate(): void;
  /** Stops a running update, and keeps its file. */
  cancelUpdate(): void;
  /** Stops a running update, and forgets its file. */
  closeUpdate(): void;
}

/** One set of lights with its records: the owner's, or the demo's. */
export interface House {
  readonly store: StoreApi<HouseState>;
  readonly actions: LightActions &
    ScanActions &
    GroupActions &
    FavouriteActions &
    SceneActions &
    FirmwareActions;
  readonly simulation: Simulation | null;
}

/** The names that a light or group may not take. */
export const takenNames = ({ lights, groups }: HouseState, exceptId: string | null = null): string[] =>
  [...Object.values(lights).map(({ light }) => light), ...groups]
    .filter(({ id }) => id !== exceptId)
    .map(({ name }) => name);
