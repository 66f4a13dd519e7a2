import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { GeneralParams } from './features/general.routes';
import type { ImportsParams } from './features/imports.routes';
import type { InspectionParams } from './features/inspection.routes';
import type { MasterDataParams } from './features/master-data.routes';
import type { SheetsParams } from './features/sheets.routes';
import type { SyncParams } from './features/sync.routes';
import type { TemplatesParams } from './features/templates.routes';

export type TabParams = {
  Home: undefined;
  Reports: undefined;
  Alerts: undefined;
  Actions: { view?: string } | undefined;
  Settings: undefined;
};
export type TabName = keyof TabParams;

export type RootParams = {
  SignIn: { email?: string } | undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
} & GeneralParams &
  InspectionParams &
  SheetsParams &
  TemplatesParams &
  MasterDataParams &
  ImportsParams &
  SyncParams;

export type ScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<RootParams, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation types useNavigation()
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merges with the library's own
    interface RootParamList extends RootParams {}
  }
}
