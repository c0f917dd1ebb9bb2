import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { MAX_CONTENT_WIDTH, spacing } from "../../theme/tokens";
import { ActionButton } from "./ActionButton";
import { FormScrollView } from "./FormScrollView";
import { NoticeBanner } from "./NoticeBanner";
import { ScreenHeader } from "./ScreenHeader";

type EditorLayoutProps = {
  title: string;
  isSaving: boolean;
  /** Why the last save failed. */
  errorMessage?: string;
  isSidePane?: boolean;
  onBack: () => void;
  onSave: () => void;
  children: ReactNode;
};

/** A form whose Save button and save error stay above it, where the keyboard cannot cover them. */
export function EditorLayout({
  isSaving,
  errorMessage,
  onSave,
  children,
  ...headerProps
}: EditorLayoutProps): ReactNode {
  return (
    <>
      <View style={styles.header}>
        <ScreenHeader {...headerProps}>
          <ActionButton label="Save" isBusy={isSaving} style={styles.saveButton} onPress={onSave} />
        </ScreenHeader>
        {errorMessage ? (
          <NoticeBanner variant="error" message={errorMessage} style={styles.error} />
        ) : null}
      </View>
      <FormScrollView>{children}</FormScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  header: { alignSelf: "center", width: "100%", maxWidth: MAX_CONTENT_WIDTH },
  saveButton: { minWidth: 84 },
  error: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
