import Ionicons from "@expo/vector-icons/Ionicons";
import { useMemo, type ComponentProps, type ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { PaperProvider } from "react-native-paper";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { ServicesContext } from "../hooks/useServices";
import { FeedbackHost } from "../screens/FeedbackHost";
import type { IconName } from "../theme/appearance";
import { useThemeColors } from "../theme/colors";
import { buildPaperTheme } from "../theme/libraryThemes";
import type { AppServices } from "../types/services";

type RootProvidersProps = { services: AppServices; children: ReactNode };

const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>["settings"] = {
  icon: ({ name, color, size }) => <Ionicons name={name as IconName} color={color} size={size} />,
};

export function RootProviders({ services, children }: RootProvidersProps): ReactNode {
  const colors = useThemeColors();
  const paperTheme = useMemo(() => buildPaperTheme(colors), [colors]);
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider
          initialMetrics={initialWindowMetrics}
          style={{ backgroundColor: colors.page }}
        >
          <KeyboardProvider>
            <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
              <FeedbackHost>{children}</FeedbackHost>
            </PaperProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
