import { useEffect, useState } from "react";
import { AppState } from "react-native";

import { runWithoutAppLock } from "../../stores/appLockStore";
import { useServices } from "../useServices";

/** Requests the permission on mount. Returns null until the user has answered. */
export function useCameraPermission(): boolean | null {
  const { camera, errorReporter } = useServices();
  const [isGranted, setIsGranted] = useState<boolean | null>(null);

  useEffect(() => {
    camera
      .hasPermission()
      .then((hasPermission) => hasPermission || runWithoutAppLock(() => camera.requestPermission()))
      .then(setIsGranted, (error) => {
        errorReporter.reportError(error);
        setIsGranted(false);
      });
  }, [camera, errorReporter]);

  // The user can grant the permission in the system settings and come back.
  useEffect(() => {
    if (isGranted !== false) return;
    const subscription = AppState.addEventListener("change", (state) => {
      if (state !== "active") return;
      camera.hasPermission().then(setIsGranted, (error) => errorReporter.reportError(error));
    });
    return () => subscription.remove();
  }, [isGranted, camera, errorReporter]);

  return isGranted;
}
