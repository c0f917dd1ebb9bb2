import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { spacing } from "../../theme/tokens";
import { FormScrollView } from "../base/FormScrollView";
import { PocketLogo } from "../base/PocketLogo";
import { ScreenLayout } from "../base/ScreenLayout";
import { ThemedText } from "../base/ThemedText";

const MIN_HEIGHT_FOR_LARGE_LOGO = 720;

/** The logo, name and promise above a narrow, centred form. */
export function SignedOutLayout({ children }: { children: ReactNode }): ReactNode {
  const hasLargeLogo = useWindowDimensions().height >= MIN_HEIGHT_FOR_LARGE_LOGO;
  return (
    <ScreenLayout>
      <FormScrollView>
        <View style={styles.column}>
          <View style={[styles.header, hasLargeLogo && styles.largeHeader]}>
            <PocketLogo size={hasLargeLogo ? 112 : 64} />
            <ThemedText role="heading" variant="title">
              Tuckaway
            </ThemedText>
            <ThemedText color="mutedText" style={styles.tagline}>
              Tuck it away. Ask for it later.
            </ThemedText>
          </View>
          {children}
        </View>
      </FormScrollView>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  column: {
    flexGrow: 1,
    alignSelf: "center",
    justifyContent: "center",
    width: "100%",
    maxWidth: 420,
    gap: spacing.lg,
    paddingHorizontal: spacing.sm,
  },
  header: { alignItems: "center" },
  largeHeader: { marginBottom: spacing.lg },
  tagline: { textAlign: "center" },
});
