import type { ReactNode } from "react";

import { NoticeBanner } from "../../components/base/NoticeBanner";
import { useExactAlarmSetting } from "../../hooks/tasks/useExactAlarmSetting";
import { useNotificationPermission } from "../../hooks/tasks/useNotificationPermission";

/** Says what would keep a reminder from arriving on time; renders nothing if all is well. */
export function ReminderNotice(): ReactNode {
  const { permission, enableAction } = useNotificationPermission();
  const exactAlarmSetting = useExactAlarmSetting();
  if (!permission) return null;
  if (permission !== "granted") {
    return (
      <NoticeBanner
        variant="warning"
        icon="notifications-off-outline"
        message="Reminders are off on this device. Your tasks still save."
        action={enableAction}
      />
    );
  }
  if (!exactAlarmSetting?.isUnvisited) return null;
  return (
    <NoticeBanner
      icon="alarm-outline"
      message="Android can delay reminders by up to an hour unless you allow alarms."
      action={{ label: "Allow", onPress: exactAlarmSetting.openSetting }}
    />
  );
}
