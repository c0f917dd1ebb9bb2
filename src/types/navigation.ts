import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import type { CompositeScreenProps, NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { RecordingKind } from "../../domain/memory";
import type { Passage } from "../../domain/memoryText";
import type { AccountParamList } from "../navigation/accountRoutes";
import type { CaptureParamList } from "../navigation/captureRoutes";
import type { TaskParamList } from "../navigation/taskRoutes";

/** A memory to open, at a cited passage or at the first match of a search. */
export type MemoryTarget = { memoryId: string; passage?: Passage; searchQuery?: string };

export type TabParamList = {
  Home: undefined;
  Ask: { question: string } | undefined;
  Tasks: undefined;
  Settings: undefined;
};

export type RootStackParamList = AccountParamList &
  CaptureParamList &
  TaskParamList & {
    Main: NavigatorScreenParams<TabParamList> | undefined;
    Search: { query: string } | undefined;
    MemoryDetail: MemoryTarget;
    PageViewer: MemoryTarget & { pageIndex: number };
    MemoryEditor: { memoryId: string };
    CorrectionEditor: { memoryId: string; sectionIndex: number };
    /** Edits the note `memoryId`, or starts a note that ends with `sharedText`. */
    NoteEditor: { memoryId?: string; sharedText?: string } | undefined;
    Recorder: { kind: RecordingKind };
  };

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  RootScreenProps<"Main">
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's way to type useNavigation
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends RootStackParamList {}
  }
}
