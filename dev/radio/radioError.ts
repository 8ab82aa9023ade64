import type { BleATTErrorCode, BleErrorCode } from 'react-native-ble-plx';
import type { RadioError } from '../../src/services/transport/ble/Radio';

export const radioError = (
  errorCode: BleErrorCode,
  attErrorCode: BleATTErrorCode | null = null,
): Error & RadioError =>
  Object.assign(new Error(`Bluetooth error ${errorCode}`), {
    errorCode,
    attErrorCode,
    androidErrorCode: null,
  });
