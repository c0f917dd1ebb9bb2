import { useEffect, type ReactNode } from "react";
import { BackHandler, Keyboard, StyleSheet, View } from "react-native";

import { ActionButton } from "../../components/base/ActionButton";
import { CoverableView } from "../../components/base/CoverableView";
import { EmptyState } from "../../components/base/EmptyState";
import { NoticeBanner } from "../../components/base/NoticeBanner";
import { ScreenLayout } from "../../components/base/ScreenLayout";
import { useBackButton } from "../../components/base/useBackButton";
import { useAppLock } from "../../hooks/account/useAppLock";
import { useAppLockStore } from "../../stores/appLockStore";

/** Hides `children` while locked but keeps them mounted, so a recording or a draft carries on. */
export function AppLockOverlay({ children }: { children: ReactNode }): ReactNode {
  const isLocked = useAppLockStore((state) => state.isLocked);
  const unlock = useAppLock();

  // Neither the keyboard nor Android's back button may act on the hidden screen.
  useEffect(() => {
    if (isLocked) Keyboard.dismiss();
  }, [isLocked]);
  useBackButton(isLocked, () => BackHandler.exitApp());

  return (
    <>
      <CoverableView isCovered={isLocked} style={isLocked && styles.hiddenContent}>
        {children}
      </CoverableView>
      {isLocked && (
        <View style={StyleSheet.absoluteFill}>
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

const styles = StyleSheet.create({
  hiddenContent: { opacity: 0, pointerEvents: "none" },
});
