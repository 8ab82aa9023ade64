import { BleAndroidErrorCode, BleATTErrorCode, BleErrorCode } from 'react-native-ble-plx';
import { TransportError, type TransportFault } from '../TransportError';
import type { RadioError } from './Radio';

const FAULTS: Readonly<Record<number, TransportFault>> = {
  [BleErrorCode.BluetoothUnsupported]: 'unavailable',
  [BleErrorCode.BluetoothUnauthorized]: 'unavailable',
  [BleErrorCode.BluetoothPoweredOff]: 'unavailable',
  [BleErrorCode.BluetoothInUnknownState]: 'unavailable',
  [BleErrorCode.BluetoothResetting]: 'unavailable',
  [BleErrorCode.OperationTimedOut]: 'timedOut',
  [BleErrorCode.OperationCancelled]: 'linkLost',
  [BleErrorCode.DeviceDisconnected]: 'linkLost',
  [BleErrorCode.DeviceNotConnected]: 'linkLost',
};

const NOT_BONDED: readonly unknown[] = [
  BleATTErrorCode.InsufficientAuthentication,
  BleATTErrorCode.InsufficientAuthorization,
  BleATTErrorCode.InsufficientEncryption,
];

export function fromRadioError(error: unknown): TransportError {
  if (error instanceof TransportError) return error;
  const { errorCode, attErrorCode, androidErrorCode } = error as RadioError;
  const notBonded = NOT_BONDED.includes(attErrorCode) || androidErrorCode === BleAndroidErrorCode.AuthFail;
  return new TransportError(notBonded ? 'pairingRefused' : (FAULTS[errorCode] ?? 'refused'), error);
}

/** For calls whose failure leaves nothing to do, such as ending a link that has already gone. */
export const bestEffort = (call: Promise<unknown>): Promise<boolean> =>
  call.then(
    () => true,
    () => false,
  );
