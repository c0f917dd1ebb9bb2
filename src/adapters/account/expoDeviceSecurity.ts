import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from "expo-local-authentication";
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from "expo-screen-capture";
import { Platform } from "react-native";

import type { DeviceSecurity } from "../../types/accountServices";

const MAX_BLUR_INTENSITY = 1;

export const expoDeviceSecurity: DeviceSecurity = {
  async authenticateOwner(promptMessage) {
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return "unavailable";
    const { success } = await authenticateAsync({ promptMessage, requireConfirmation: false });
    return success ? "authenticated" : "rejected";
  },
  setAppSwitcherProtection(isEnabled) {
    if (Platform.OS === "ios") {
      return isEnabled
        ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
        : disableAppSwitcherProtectionAsync();
    }
    // FLAG_SECURE blanks the preview in Android's Recents; it also blocks screenshots.
    return isEnabled ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
  },
};
