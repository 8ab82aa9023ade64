import * as codec from '../../src/services/transport/ble/codec';
import type { CharacteristicName } from '../../src/services/transport/ble/profile';
import type { VirtualLight } from '../simulator/VirtualLight';

/** A virtual light's side of one link, in bytes. It throws where a light would answer with an error. */
export class GattServer {
  private historyCursor = 0;

  constructor(private readonly light: VirtualLight) {}

  read(name: CharacteristicName, packetBytes: number): Uint8Array {
    const { light } = this;
    switch (name) {
      case 'serial':
        return codec.text.encode(light.memory.info.serial);
      case 'firmwareRevision':
        return codec.text.encode(light.memory.info.firmware);
      case 'hardwareRevision':
        return codec.text.encode(light.memory.info.hwRev);
      case 'state':
        return codec.stateReport.encode(light.state);
      case 'energy':
        return codec.energy.encode(light.energy);
      case 'history':
        return this.nextHistoryPage(packetBytes);
      case 'firmware':
        return codec.firmwareOffset.encode({ offset: light.firmwareReceived });
      case 'command':
        throw new Error('command cannot be read');
    }
  }

  write(name: CharacteristicName, bytes: Uint8Array): void {
    if (name === 'state') return this.light.writeState(codec.stateWrite.decode(bytes));
    if (name !== 'command') throw new Error(`${name} takes no acknowledged write`);
    const command = codec.command.decode(bytes);
    if (command.name === 'seekHistory') this.historyCursor = command.argument;
    else this.light[command.name](command.argument);
  }

  writeUnacknowledged(name: CharacteristicName, bytes: Uint8Array): void {
    if (name !== 'firmware') return;
    const { offset, data } = codec.firmwarePacket.decode(bytes);
    this.light.receiveFirmware(offset, data);
  }

  private nextHistoryPage(packetBytes: number): Uint8Array {
    const left = this.light.power.history(this.historyCursor);
    const firstHour = left[0]?.epochHour ?? this.historyCursor;
    const hours = left
      .slice(0, codec.hoursFitting(packetBytes))
      .filter(({ epochHour }, index) => epochHour === firstHour + index);
    this.historyCursor = firstHour + hours.length;
    return codec.historyPage.encode({ hours, more: hours.length < left.length });
  }
}
