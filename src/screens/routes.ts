import type { NativeStackScreenProps } from '@react-navigation/native-stack';

type OfLight = { lightId: string };

export type Routes = {
  Welcome: undefined;
  Home: undefined;
  Scan: undefined;
  LightControl: OfLight;
  GroupControl: { groupId: string };
  /** Without a group, it makes a new one. */
  GroupEditor: { groupId?: string };
  Energy: OfLight;
  DeviceInfo: OfLight;
  FirmwareUpdate: OfLight;
  Settings: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
