import type { ReactNode } from "react";

import { SettingsLayout } from "../../components/account/SettingsLayout";
import { TopicCard } from "../../components/account/TopicCard";
import { ThemedText } from "../../components/base/ThemedText";
import type { IconName } from "../../theme/appearance";
import type { RootScreenProps } from "../../types/navigation";

const PRIVACY_TOPICS: { icon: IconName; title: string; text: string }[] = [
  {
    icon: "file-tray-full-outline",
    title: "What Tuckaway keeps",
    text: "Your e-mail address and time zone, what you save, the text read from it, your tasks, and your questions with their answers. They are kept on your devices, in Google's Firebase and in our file storage.",
  },
  {
    icon: "eye-off-outline",
    title: "Who can see it",
    text: "No other account can. It travels encrypted, but it isn't end-to-end encrypted: our servers have to read it to transcribe it and answer you. There are no adverts or trackers, and nothing is sold.",
  },
  {
    icon: "sparkles-outline",
    title: "How it's read",
    text: "Recordings, pictures, documents and questions are handled by software that we run ourselves on Google Cloud, and aren't used to train it. Searches never leave this device. Reading an answer aloud uses your device's own speech service.",
  },
  {
    icon: "mail-outline",
    title: "E-mails and notifications",
    text: "We e-mail you only links for your account and, if you turn them on, reminders. A reminder shows its task, in your inbox or on your lock screen, even when app lock is on.",
  },
  {
    icon: "bug-outline",
    title: "Crash reports",
    text: "If Tuckaway goes wrong, it may send Sentry a report with the app's version, your kind of device and where in the code it happened. Reports leave out your address and everything you saved.",
  },
  {
    icon: "trash-outline",
    title: "Deleting",
    text: "A deleted memory's text and files leave our servers within 24 hours. Deleting your account removes everything but its random id and the date, which keep it closed. Your other devices clear themselves when you next open Tuckaway online. Signing out clears this one.",
  },
];

export function PrivacyScreen({ navigation }: RootScreenProps<"Privacy">): ReactNode {
  return (
    <SettingsLayout title="Privacy" onBack={navigation.goBack}>
      {PRIVACY_TOPICS.map(({ icon, title, text }) => (
        <TopicCard key={title} icon={icon} title={title}>
          <ThemedText color="mutedText">{text}</ThemedText>
        </TopicCard>
      ))}
    </SettingsLayout>
  );
}
