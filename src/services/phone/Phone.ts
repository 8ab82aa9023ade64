import type { Cancel } from './clock';

/** iOS suspends an app some five seconds after it leaves. Android lets it run on, without timers. */
export const BACKGROUND_ALLOWANCE_MS = { ios: 4_000, android: 30_000 } as const;

export type Access = 'granted' | 'denied' | 'unsupported';

/**
 * Leave to use Bluetooth. iOS always answers `granted`: it prompts when the transport is first used,
 * and a refusal arrives as the transport's availability.
 */
export interface BluetoothAccess {
  /** Never shows a prompt. */
  check(): Promise<Access>;
  request(): Promise<Access>;
}

export interface PickedFile {
  readonly name: string;
  /** In bytes, known without reading the file. */
  readonly size: number;
  read(): Promise<Uint8Array>;
}

export type SettingsPage = 'app' | 'bluetooth' | 'location';

/** What the app needs of the operating system, apart from the radio and storage. */
export interface Phone {
  readonly bluetoothAccess: BluetoothAccess;
  openSettings(page: SettingsPage): Promise<void>;
  isForeground(): boolean;
  onForeground(listener: (foreground: boolean) => void): Cancel;
  /** How long the app can count on running once it is in the background. */
  readonly backgroundAllowanceMs: number;
  /** Null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  keepAwake(): Cancel;
}
