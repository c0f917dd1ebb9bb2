import { reloadAppAsync } from "expo";
import { useEffect, useState, type ReactNode } from "react";
import { AppState, StyleSheet } from "react-native";

import { NoticeBanner } from "../components/base/NoticeBanner";
import { getDeviceTimeZone } from "../services/getDeviceTimeZone";
import { spacing } from "../theme/tokens";

const LAUNCH_TIME_ZONE = getDeviceTimeZone();

/** Hermes caches the time zone of `Date`, and React Native resets that cache only on a reload. */
export function TimeZoneNotice(): ReactNode {
  const [timeZone, setTimeZone] = useState(getDeviceTimeZone);
  useEffect(() => {
    const subscription = AppState.addEventListener("change", () =>
      setTimeZone(getDeviceTimeZone()),
    );
    return () => subscription.remove();
  }, []);

  if (timeZone === LAUNCH_TIME_ZONE) return null;
  return (
    <NoticeBanner
      variant="warning"
      icon="globe-outline"
      message="Your time zone has changed. Restart Tuckaway to see and set local times."
      action={{ label: "Restart", onPress: () => void reloadAppAsync() }}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
