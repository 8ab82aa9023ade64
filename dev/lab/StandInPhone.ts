import { createNanoEvents } from 'nanoevents';
import type { Cancel } from '../../src/services/phone/clock';
import type {
  Access,
  BluetoothAccess,
  Phone,
  PickedFile,
  SettingsPage,
} from '../../src/services/phone/Phone';

/** A phone whose answers the lab chooses, and which notes what was asked of it. */
export class StandInPhone implements Phone {
  permission: Access = 'granted';
  permissionRequests = 0;
  settingsOpened: SettingsPage[] = [];
  private foreground = true;
  private readonly wakeLocks = new Set<object>();
  private readonly events = createNanoEvents<{ foreground: (foreground: boolean) => void }>();

  readonly bluetoothAccess: BluetoothAccess = {
    check: async () => this.permission,
    request: async () => {
      this.permissionRequests += 1;
      return this.permission;
    },
  };

  constructor(
    readonly backgroundAllowanceMs: number,
    public pickFile: () => Promise<PickedFile | null>,
  ) {}

  get keptAwake(): boolean {
    return this.wakeLocks.size > 0;
  }

  async openSettings(page: SettingsPage): Promise<void> {
    this.settingsOpened.push(page);
  }

  isForeground(): boolean {
    return this.foreground;
  }

  setForeground(foreground: boolean): void {
    this.foreground = foreground;
    this.events.emit('foreground', foreground);
  }

  onForeground(listener: (foreground: boolean) => void): Cancel {
    return this.events.on('foreground', listener);
  }

  keepAwake(): Cancel {
    const lock = {};
    this.wakeLocks.add(lock);
    return () => this.wakeLocks.delete(lock);
  }
}
