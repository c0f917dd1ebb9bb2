import { Newsreader_500Medium } from "@expo-google-fonts/newsreader/500Medium";
import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";

import { RootProviders } from "./src/navigation/RootProviders";
import { AccountBoundary } from "./src/screens/account/AccountBoundary";
import { SERIF_FONT_FAMILY } from "./src/theme/tokens";
import type { AppServices } from "./src/types/services";

export function App({ services }: { services: AppServices }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts({
    [SERIF_FONT_FAMILY]: Newsreader_500Medium,
    ...Ionicons.font,
  });
  // The splash screen stays up until the first view is rendered.
  if (!areFontsLoaded && !fontError) return null;
  return (
    <RootProviders services={services}>
      <StatusBar style="auto" />
      <AccountBoundary />
    </RootProviders>
  );
}
