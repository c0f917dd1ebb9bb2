import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { SettingsLayout } from "../../components/account/SettingsLayout";
import { ActionRow } from "../../components/account/SettingsRows";
import { TopicCard } from "../../components/account/TopicCard";
import { ThemedText } from "../../components/base/ThemedText";
import { useServices } from "../../hooks/useServices";
import type { TabScreenProps } from "../../types/navigation";
import { NotificationPermissionRow } from "../tasks/NotificationPermissionRow";
import { AccountCard } from "./AccountCard";
import { AppLockSwitch } from "./AppLockSwitch";
import { ReminderEmailsSwitch } from "./ReminderEmailsSwitch";

export function SettingsScreen({ navigation }: TabScreenProps<"Settings">): ReactNode {
  const { appVersion } = useServices();
  return (
    <SettingsLayout title="Settings">
      <AccountCard />
      <TopicCard icon="notifications-outline" title="Reminders">
        <NotificationPermissionRow />
        <ReminderEmailsSwitch />
      </TopicCard>
      <TopicCard icon="lock-closed-outline" title="Security">
        <AppLockSwitch />
      </TopicCard>
      <TopicCard icon="file-tray-full-outline" title="Your data">
        <ActionRow
          label="Export everything"
          description="Your memories, files, tasks and questions in one ZIP."
          onPress={() => navigation.navigate("Export")}
        />
        <ActionRow
          label="Privacy"
          description="What Tuckaway keeps, and who can see it."
          onPress={() => navigation.navigate("Privacy")}
        />
        <ActionRow
          label="Delete account and all data"
          labelColor="danger"
          description="Removes everything for good."
          onPress={() => navigation.navigate("DeleteAccount")}
        />
      </TopicCard>
      <ThemedText variant="metadata" color="mutedText" style={styles.version}>
        Tuckaway {appVersion}
      </ThemedText>
    </SettingsLayout>
  );
}

const styles = StyleSheet.create({
  version: { textAlign: "center" },
});
