import { useEffect, type ReactNode } from "react";
import { BackHandler, Keyboard, StyleSheet, View } from "react-native";

import { ActionButton } from "../../components/base/ActionButton";
import { EmptyState } from "../../components/base/EmptyState";
import { NoticeBanner } from "../../components/base/NoticeBanner";
import { ScreenLayout } from "../../components/base/ScreenLayout";
import { useAppLock } from "../../hooks/account/useAppLock";
import { useAppLockStore } from "../../stores/appLockStore";

/** Hides `children` while locked but keeps them mounted, so a recording or a draft carries on. */
export function AppLockOverlay({ children }: { children: ReactNode }): ReactNode {
  const isLocked = useAppLockStore((state) => state.isLocked);
  const unlock = useAppLock();

  useEffect(() => (isLocked ? blockHiddenInput() : undefined), [isLocked]);

  return (
    <>
      {/* A collapsable view would re-parent the native screens each time its props change. */}
      <View
        collapsable={false}
        aria-hidden={isLocked}
        style={[styles.content, isLocked && styles.hiddenContent]}
      >
        {children}
      </View>
      {isLocked && (
        <View aria-modal style={StyleSheet.absoluteFill}>
          <ScreenLayout>
            <EmptyState
              title="Tuckaway is locked"
              message="Use your face, fingerprint or passcode."
            >
              <ActionButton
                icon="lock-open-outline"
                label="Unlock"
                onPress={() => unlock.mutate()}
              />
              {unlock.errorMessage && (
                <NoticeBanner variant="error" message={unlock.errorMessage} />
              )}
            </EmptyState>
          </ScreenLayout>
        </View>
      )}
    </>
  );
}

/** Keeps the keyboard and Android's back button from acting on the hidden screen. */
function blockHiddenInput(): () => void {
  Keyboard.dismiss();
  const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
    BackHandler.exitApp();
    return true;
  });
  return () => subscription.remove();
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hiddenContent: { opacity: 0, pointerEvents: "none" },
});
