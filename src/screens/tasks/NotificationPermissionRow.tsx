import type { ReactNode } from "react";

import { ActionRow } from "../../components/account/SettingsRows";
import { useExactAlarmSetting } from "../../hooks/tasks/useExactAlarmSetting";
import { useNotificationPermission } from "../../hooks/tasks/useNotificationPermission";
import type { NotificationPermission } from "../../types/reminderServices";

const PERMISSION_DESCRIPTIONS: Record<NotificationPermission, string> = {
  granted: "On. Reminders appear on this device.",
  denied: "Off. Open settings to let reminders through.",
  undetermined: "Off. Turn them on to get your reminders.",
};

/** The notification rows of the Settings screen. */
export function NotificationPermissionRow(): ReactNode {
  const { permission, enableAction } = useNotificationPermission();
  const exactAlarmSetting = useExactAlarmSetting();
  return (
    <>
      <ActionRow
        label="Notifications"
        description={permission ? PERMISSION_DESCRIPTIONS[permission] : "Checking"}
        onPress={enableAction.onPress}
      />
      {exactAlarmSetting && (
        <ActionRow
          label="On-time reminders"
          description="Allow alarms, or Android can delay a reminder by up to an hour."
          onPress={exactAlarmSetting.openSetting}
        />
      )}
    </>
  );
}
