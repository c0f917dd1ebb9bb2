import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme/tokens";
import { IconButton } from "./IconButton";
import { ThemedText } from "./ThemedText";

type ScreenHeaderProps = {
  title?: string;
  /** Shows a back button and the smaller title of a pushed screen. */
  onBack?: () => void;
  /** In a tablet's detail pane the back button is a close button. */
  isSidePane?: boolean;
  /** Controls at the end of the row. */
  children?: ReactNode;
};

export function ScreenHeader({
  title,
  onBack,
  isSidePane,
  children,
}: ScreenHeaderProps): ReactNode {
  return (
    <View style={[styles.header, onBack && styles.headerWithBack]}>
      {onBack && (
        <IconButton
          icon={isSidePane ? "close" : "chevron-back"}
          label={isSidePane ? "Close" : "Back"}
          iconSize={24}
          onPress={onBack}
        />
      )}
      <View style={styles.title}>
        {title ? (
          <ThemedText role="heading" variant={onBack ? "subtitle" : "title"}>
            {title}
          </ThemedText>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: 64,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  headerWithBack: { paddingLeft: spacing.xs },
  // Newsreader sits high in its line box; the padding centres it on the controls.
  title: { flex: 1, paddingTop: spacing.xs },
});
