import { useEffect, type ReactNode } from "react";
import { AccessibilityInfo, Platform, StyleSheet } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { Portal, Snackbar } from "react-native-paper";

import { CoverableView } from "../components/base/CoverableView";
import { ConfirmationDialog } from "../components/ConfirmationDialog";
import { TAB_BAR_HEIGHT } from "../components/MainTabBar";
import { useAppLockStore } from "../stores/appLockStore";
import { useAuthStore } from "../stores/authStore";
import {
  dismissToast,
  resolveConfirmation,
  useFeedbackStore,
  type Toast,
} from "../stores/feedbackStore";
import { MAX_CONTENT_WIDTH, radii, spacing } from "../theme/tokens";

const TOAST_BASE_DURATION_MS = 2_000;
const TOAST_ACTION_DURATION_MS = 3_500;
const TOAST_MS_PER_CHARACTER = 60;

/**
 * Shows the current toast and confirmation above `children`. They can quote a memory, so both wait
 * for the unlock, and one that a slow request raises after sign-out is never shown.
 */
export function FeedbackHost({ children }: { children: ReactNode }): ReactNode {
  const { toast, toastCount, confirmation } = useFeedbackStore();
  const isLocked = useAppLockStore((state) => state.isLocked);
  const isSignedOut = useAuthStore(
    ({ status }) => status === "signingOut" || status === "signedOut",
  );
  const isVisible = !isLocked && !isSignedOut;
  return (
    <>
      <CoverableView isCovered={isVisible && confirmation !== null}>{children}</CoverableView>
      {isVisible && (
        <Portal>
          {confirmation && <ConfirmationDialog {...confirmation} onResolve={resolveConfirmation} />}
          {toast && <ToastBar key={toastCount} {...toast} />}
        </Portal>
      )}
    </>
  );
}

function ToastBar({ message, action }: Toast): ReactNode {
  const keyboardHeight = useKeyboardState((state) => state.height);
  useEffect(() => {
    // Snackbar is a live region, which only Android has.
    if (Platform.OS === "ios") AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  const durationMs =
    TOAST_BASE_DURATION_MS +
    message.length * TOAST_MS_PER_CHARACTER +
    (action ? TOAST_ACTION_DURATION_MS : 0);
  return (
    <Snackbar
      visible
      duration={durationMs}
      // Without an action, presses reach the control underneath, such as the question field.
      pointerEvents={action ? "box-none" : "none"}
      action={action}
      onDismiss={dismissToast}
      wrapperStyle={[styles.toastWrapper, { bottom: Math.max(keyboardHeight, TAB_BAR_HEIGHT) }]}
      style={styles.toast}
    >
      {message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  toastWrapper: { alignSelf: "center", maxWidth: MAX_CONTENT_WIDTH },
  toast: { marginHorizontal: spacing.lg, borderRadius: radii.md },
});
