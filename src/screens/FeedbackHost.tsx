import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { Portal, Snackbar } from "react-native-paper";

import { ConfirmationDialog } from "../components/ConfirmationDialog";
import { TAB_BAR_HEIGHT } from "../components/MainTabBar";
import { useAppLockStore } from "../stores/appLockStore";
import { dismissToast, resolveConfirmation, useFeedbackStore } from "../stores/feedbackStore";
import { MAX_CONTENT_WIDTH, radii, spacing } from "../theme/tokens";

const TOAST_DURATION_MS = 6_000;

/** Shows the current toast and confirmation. They can quote a memory, so both wait for the unlock. */
export function FeedbackHost(): ReactNode {
  const { toast, toastCount, confirmation } = useFeedbackStore();
  const isLocked = useAppLockStore((state) => state.isLocked);
  const keyboardHeight = useKeyboardState((state) => state.height);
  if (isLocked) return null;
  return (
    <Portal>
      {confirmation && <ConfirmationDialog {...confirmation} onResolve={resolveConfirmation} />}
      {toast && (
        <Snackbar
          key={toastCount}
          visible
          duration={TOAST_DURATION_MS}
          action={toast.action}
          onDismiss={dismissToast}
          wrapperStyle={[styles.toastWrapper, { bottom: Math.max(keyboardHeight, TAB_BAR_HEIGHT) }]}
          style={styles.toast}
        >
          {toast.message}
        </Snackbar>
      )}
    </Portal>
  );
}

const styles = StyleSheet.create({
  toastWrapper: { alignSelf: "center", maxWidth: MAX_CONTENT_WIDTH },
  toast: { marginHorizontal: spacing.lg, borderRadius: radii.md },
});
