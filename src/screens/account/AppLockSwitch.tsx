import type { ReactNode } from "react";

import { UserFacingError } from "../../../domain/errors";
import { SwitchRow } from "../../components/account/SettingsRows";
import { NoticeBanner } from "../../components/base/NoticeBanner";
import { useFormMutation } from "../../hooks/account/useFormMutation";
import { useServices } from "../../hooks/useServices";
import { useSession } from "../../hooks/useSession";
import { writeAppLockSetting } from "../../services/account/appLockSetting";
import { runWithoutAppLock, setAppLockEnabled, useAppLockStore } from "../../stores/appLockStore";

export function AppLockSwitch(): ReactNode {
  const { deviceSecurity, keyValueStore } = useServices();
  const { userId } = useSession();
  const isEnabled = useAppLockStore((state) => state.isEnabled);

  const update = useFormMutation(async (shouldEnable: boolean) => {
    const result = await runWithoutAppLock(() =>
      deviceSecurity.authenticateOwner(shouldEnable ? "Turn on app lock" : "Turn off app lock"),
    );
    if (result === "rejected") return;
    if (result === "unavailable" && shouldEnable) {
      throw new UserFacingError(
        "device has no passcode",
        "Set a passcode in this device's settings first, then turn on app lock.",
      );
    }
    await writeAppLockSetting(keyValueStore, userId, shouldEnable);
    setAppLockEnabled(shouldEnable);
  });

  return (
    <>
      <SwitchRow
        label="App lock"
        description="Asks for your face, fingerprint or passcode, and hides Tuckaway in the app switcher."
        value={isEnabled}
        disabled={update.isPending}
        onChange={update.mutate}
      />
      {update.errorMessage && <NoticeBanner variant="error" message={update.errorMessage} />}
    </>
  );
}
