import type {
  ConnectionOptions,
  ConnectionPriority,
  ScanOptions,
  State,
  Subscription,
} from 'react-native-ble-plx';

export type RadioError = Readonly<{
  errorCode: number;
  attErrorCode: number | null;
  androidErrorCode: number | null;
}>;

export type ScanResult = Readonly<{
  id: string;
  name: string | null;
  localName: string | null;
  rssi: number | null;
  manufacturerData: string | null;
}>;

export type ScanListener = (error: RadioError | null, result: ScanResult | null) => void;

export type Address = [id: string, service: string, characteristic: string];

/** The part of react-native-ble-plx's `BleManager` that the transport uses. */
export interface Radio {
  state(): Promise<State>;
  onStateChange(listener: (state: State) => void): Subscription;
  startDeviceScan(services: string[], options: ScanOptions, listener: ScanListener): Promise<void>;
  stopDeviceScan(): Promise<void>;
  connectToDevice(id: string, options: ConnectionOptions): Promise<unknown>;
  cancelDeviceConnection(id: string): Promise<unknown>;
  isDeviceConnected(id: string): Promise<boolean>;
  onDeviceDisconnected(id: string, listener: () => void): Subscription;
  discoverAllServicesAndCharacteristicsForDevice(id: string): Promise<unknown>;
  requestMTUForDevice(id: string, mtu: number): Promise<{ mtu: number }>;
  requestConnectionPriorityForDevice(id: string, priority: ConnectionPriority): Promise<unknown>;
  readCharacteristicForDevice(...address: Address): Promise<{ value: string | null }>;
  writeCharacteristicWithResponseForDevice(...write: [...Address, base64: string]): Promise<unknown>;
  writeCharacteristicWithoutResponseForDevice(...write: [...Address, base64: string]): Promise<unknown>;
  monitorCharacteristicForDevice(
    ...monitor: [...Address, listener: (error: RadioError | null) => void]
  ): Subscription;
}
