import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";

import { isRecordingKind, type MemoryKind } from "../../domain/memory";
import { CaptureSheet } from "../components/CaptureSheet";
import { MainTabBar } from "../components/MainTabBar";
import { useStartMediaCapture } from "../hooks/capture/useStartMediaCapture";
import { SettingsScreen } from "../screens/account/SettingsScreen";
import { AskScreen } from "../screens/ask/AskScreen";
import { CaptureCoordinator } from "../screens/capture/CaptureCoordinator";
import { HomeScreen } from "../screens/home/HomeScreen";
import { RecordingCoordinator } from "../screens/recording/RecordingCoordinator";
import { TaskCoordinator } from "../screens/tasks/TaskCoordinator";
import { TasksScreen } from "../screens/tasks/TasksScreen";
import {
  closeCaptureSheet,
  openCaptureSheet,
  useCaptureSheetStore,
} from "../stores/captureSheetStore";
import type { RootScreenProps, TabParamList } from "../types/navigation";

const Tabs = createBottomTabNavigator<TabParamList>();

/** Stays mounted for the whole session, so it also hosts each feature's background work. */
export function MainNavigator({ navigation }: RootScreenProps<"Main">): ReactNode {
  const isCaptureSheetOpen = useCaptureSheetStore((state) => state.isOpen);
  const startMediaCapture = useStartMediaCapture();

  function startCapture(kind: MemoryKind): void {
    closeCaptureSheet();
    if (isRecordingKind(kind)) navigation.navigate("Recorder", { kind });
    else if (kind === "note") navigation.navigate("NoteEditor");
    else startMediaCapture(kind);
  }

  return (
    <>
      <Tabs.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <MainTabBar {...props} onCapture={openCaptureSheet} />}
      >
        <Tabs.Screen name="Home" component={HomeScreen} />
        <Tabs.Screen name="Ask" component={AskScreen} />
        <Tabs.Screen name="Tasks" component={TasksScreen} />
        <Tabs.Screen name="Settings" component={SettingsScreen} />
      </Tabs.Navigator>
      <CaptureSheet
        isOpen={isCaptureSheetOpen}
        onSelect={startCapture}
        onClose={closeCaptureSheet}
      />
      <CaptureCoordinator />
      <RecordingCoordinator />
      <TaskCoordinator />
    </>
  );
}
