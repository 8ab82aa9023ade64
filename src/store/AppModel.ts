import type { StoreApi } from 'zustand/vanilla';
import type { AppSettings, ThemeChoice } from '../domain/settings';
import type { SettingsPage } from '../services/phone/Phone';
import type { StorageTrouble } from '../services/storage/Archive';
import type { House } from './House';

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
