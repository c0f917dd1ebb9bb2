import type { ReactNode } from "react";
import { useReducedMotion } from "react-native-reanimated";

import { CorrectionEditorScreen } from "../screens/memory/CorrectionEditorScreen";
import { MemoryDetailScreen } from "../screens/memory/MemoryDetailScreen";
import { MemoryEditorScreen } from "../screens/memory/MemoryEditorScreen";
import { NoteEditorScreen } from "../screens/memory/NoteEditorScreen";
import { PageViewerScreen } from "../screens/memory/PageViewerScreen";
import { RecorderScreen } from "../screens/recording/RecorderScreen";
import { SearchScreen } from "../screens/search/SearchScreen";
import { renderAccountRoutes } from "./accountRoutes";
import { renderCaptureRoutes } from "./captureRoutes";
import { MainNavigator } from "./MainNavigator";
import { RootStack } from "./RootStack";
import { renderTaskRoutes } from "./taskRoutes";

// No route uses a modal presentation: on iOS it would cover dialogs, sheets and the app lock.
export function RootStackNavigator(): ReactNode {
  const isMotionReduced = useReducedMotion();
  return (
    <RootStack.Navigator
      screenOptions={{ headerShown: false, animation: isMotionReduced ? "fade" : "default" }}
    >
      <RootStack.Screen name="Main" component={MainNavigator} />
      <RootStack.Screen name="Search" component={SearchScreen} options={{ animation: "fade" }} />
      <RootStack.Screen name="MemoryDetail" component={MemoryDetailScreen} />
      <RootStack.Screen
        name="PageViewer"
        component={PageViewerScreen}
        options={{ animation: "fade", gestureEnabled: false }}
      />
      <RootStack.Screen name="MemoryEditor" component={MemoryEditorScreen} />
      <RootStack.Screen name="CorrectionEditor" component={CorrectionEditorScreen} />
      <RootStack.Screen name="NoteEditor" component={NoteEditorScreen} />
      <RootStack.Screen name="Recorder" component={RecorderScreen} />
      {renderCaptureRoutes()}
      {renderTaskRoutes()}
      {renderAccountRoutes()}
    </RootStack.Navigator>
  );
}
