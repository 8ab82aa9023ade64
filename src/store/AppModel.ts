import type { StoreApi } from 'zustand/vanilla';
import type { AppSettings, ThemeChoice } from '../domain/settings';
import type { SettingsPage } from '../services/phone/Phone';
import type { House } from './House';

export type StorageTrouble =
  /** A damaged record was set aside, and the rest loaded. */
  | 'damaged'
  /** A record comes from a newer version of the app, and was left as it is. */
  | 'newer'
  /** Storage could not be read at all. Nothing in it is overwritten. */
  | 'unreadable'
  /** A save failed and is being tried again. This clears by itself. */
  | 'unsaved';

export type AppState = Readonly<{
  settings: AppSettings;
  /** The real house or the demo's, changing together with `settings.demoMode`. Null only until the first load. */
  house: House | null;
  storageTroubles: readonly StorageTrouble[];
}>;

export interface AppActions {
  finishWelcome(): void;
  setTheme(theme: ThemeChoice): void;
  /** Switching on also finishes Welcome, and adds the starter lights to an empty demo. */
  setDemoMode(on: boolean): Promise<void>;
  resetDemo(): Promise<void>;
  clearAllData(): Promise<void>;
  dismissTrouble(trouble: StorageTrouble): void;
  openSettings(page: SettingsPage): void;
}

export interface AppModel {
  readonly store: StoreApi<AppState>;
  readonly actions: AppActions;
  /** Loads the records and starts syncing. It can follow a `close`. */
  open(): Promise<void>;
  /** Releases every link and timer. */
  close(): Promise<void>;
}
