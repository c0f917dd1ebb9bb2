import { NavigationContainer } from "@react-navigation/native";
import type { ReactNode } from "react";

import { useThemeColors } from "../theme/colors";
import { buildNavigationTheme } from "../theme/libraryThemes";
import { RootStackNavigator } from "./RootStackNavigator";
import { SessionProviders, type SessionProvidersProps } from "./SessionProviders";

/** Render with `key={session.userId}`, so that no state outlives a change of account. */
export function SignedInApp({ session }: Pick<SessionProvidersProps, "session">): ReactNode {
  const colors = useThemeColors();
  return (
    <NavigationContainer theme={buildNavigationTheme(colors)}>
      <SessionProviders session={session}>
        <RootStackNavigator />
      </SessionProviders>
    </NavigationContainer>
  );
}
