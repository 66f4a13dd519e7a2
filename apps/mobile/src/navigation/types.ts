import type { DueState, MasterKind, RecordKind, ReportFilters } from '@loadgate/shared';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParams = {
  Home: undefined;
  Reports: undefined;
  Alerts: undefined;
  Actions: { view?: string } | undefined;
  Settings: undefined;
};
export type TabName = keyof TabParams;

/** Every screen's parameters. Screens import this file, so it imports none of them: they are listed in `features/`. */
export type RootParams = {
  SignIn: { email?: string } | undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;

  BranchPicker: undefined;
  /** `name` is what to call the record that it filters by. */
  ReportSearch: (ReportFilters & { name?: string; branchName?: string }) | undefined;
  /** Without an id, adds a preventive action to the report. */
  Action: { id?: string; inspectionId?: string } | undefined;
  Kpis: undefined;
  /** Without a depot, all those of the active branch. */
  Gate: { depotId?: string } | undefined;
  Tablets: undefined;
  Users: undefined;
  Branches: undefined;

  InspectionDetails: { draftId?: string } | undefined;
  /** `point` is the answer key of the point to bring into view. */
  ControlPoints: { draftId: string; point?: string };
  Conclusion: { draftId: string };
  TurnAway: { draftId: string };
  Refusal: { id: string };
  Pass: { id: string };
  CheckPass: undefined;
  Report: { id: string };

  SheetLibrary: undefined;
  /** `addFile` is the media path of a library file to add to the sheet. */
  SheetEditor: { id?: string; addFile?: string } | undefined;

  TemplateList: undefined;
  TemplateEditor: { id: string; pointId?: string };

  /** Without a kind, the overview of them all. */
  MasterData: { kind?: RecordKind } | undefined;
  Record: { kind: RecordKind; id: string };
  /** Without an id, adds a record. A picker that waits for it gives its `newId`, and the `name` that was searched for. */
  RecordForm: { kind: RecordKind; id?: string; newId?: string; name?: string };
  RecordMerge: { kind: MasterKind; id: string; intoId?: string };
  RecordDuplicates: undefined;
  OwnFields: undefined;
  DueDocuments: { state?: DueState } | undefined;
  ProvisionalRecords: undefined;

  Import: { kind: MasterKind };

  SyncStatus: undefined;
  SwitchUser: undefined;
  SetPin: undefined;
};

export type ScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<RootParams, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation types useNavigation()
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merges with the library's own
    interface RootParamList extends RootParams {}
  }
}
