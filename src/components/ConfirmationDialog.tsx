import { useEffect, type ReactNode } from "react";
import { Keyboard, ScrollView, StyleSheet, View } from "react-native";
import { Dialog } from "react-native-paper";

import { radii, spacing } from "../theme/tokens";
import { ActionButton } from "./base/ActionButton";
import { AnnouncedText } from "./base/AnnouncedText";
import { ThemedText } from "./base/ThemedText";

type ConfirmationDialogProps = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onResolve: (isConfirmed: boolean) => void;
};

export function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  isDestructive,
  onResolve,
}: ConfirmationDialogProps): ReactNode {
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Dialog visible onDismiss={() => onResolve(false)} style={styles.dialog}>
      <ScrollView role="alertdialog" contentContainerStyle={styles.content}>
        <AnnouncedText role="heading" variant="subtitle" text={title} />
        <ThemedText color="mutedText">{message}</ThemedText>
        <View style={styles.actions}>
          <ActionButton
            variant="secondary"
            label={cancelLabel}
            style={styles.action}
            onPress={() => onResolve(false)}
          />
          <ActionButton
            variant={isDestructive ? "danger" : "primary"}
            label={confirmLabel}
            style={styles.action}
            onPress={() => onResolve(true)}
          />
        </View>
      </ScrollView>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: "center",
    width: "90%",
    maxWidth: 420,
    maxHeight: "90%",
    borderRadius: radii.xl,
  },
  content: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingBottom: spacing.xl },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm, marginTop: spacing.md },
  action: { flexGrow: 1 },
});
