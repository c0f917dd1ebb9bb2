import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { View } from "react-native";

import { formatCount } from "../../../domain/format";
import { ActionRow } from "../../components/account/SettingsRows";
import { TopicCard } from "../../components/account/TopicCard";
import { ActionButton } from "../../components/base/ActionButton";
import { ThemedText } from "../../components/base/ThemedText";
import { useAccount } from "../../hooks/account/useAccount";
import { useServices } from "../../hooks/useServices";
import { useLibrary } from "../../hooks/useSession";
import { useShowError } from "../../hooks/useShowError";
import {
  requestConfirmation,
  showToast,
  type ConfirmationRequest,
} from "../../stores/feedbackStore";

export function AccountCard(): ReactNode {
  const { authGateway } = useServices();
  const { sync } = useLibrary();
  const { user, signOut } = useAccount();
  const showError = useShowError();
  const emailRequest = useMutation({
    mutationFn: (sendEmail: () => Promise<void>) => sendEmail(),
    onSuccess: () => showToast(`We've sent a link to ${user.email}.`),
    onError: (error) => showError(error, "The e-mail couldn't be sent. Try again in a moment."),
  });

  async function confirmSignOut(): Promise<void> {
    if (!(await requestConfirmation(buildSignOutRequest(sync.getStatus().pendingCount)))) return;
    await signOut({ wasAccountDeleted: false }).catch((error: unknown) =>
      showError(error, "You couldn't be signed out. Free some space and try again."),
    );
  }

  return (
    <TopicCard icon="person-outline" title="Account">
      <View>
        <ThemedText variant="bodyStrong">{user.email}</ThemedText>
        <ThemedText variant="metadata" color={user.isEmailVerified ? "mutedText" : "gold"}>
          {user.isEmailVerified ? "Address confirmed" : "Address not confirmed yet"}
        </ThemedText>
      </View>
      {!user.isEmailVerified && (
        <ActionRow
          label="Confirm your address"
          description="We'll send the confirmation link again."
          disabled={emailRequest.isPending}
          onPress={() => emailRequest.mutate(() => authGateway.sendVerificationEmail())}
        />
      )}
      <ActionRow
        label={user.hasPassword ? "Change password" : "Set a password"}
        description="We'll e-mail you a link to choose one."
        disabled={emailRequest.isPending}
        onPress={() => emailRequest.mutate(() => authGateway.sendPasswordReset(user.email))}
      />
      <ActionButton
        variant="secondary"
        icon="log-out-outline"
        label="Sign out"
        onPress={confirmSignOut}
      />
    </TopicCard>
  );
}

function buildSignOutRequest(pendingCount: number): ConfirmationRequest {
  if (pendingCount === 0) {
    return {
      title: "Sign out?",
      message:
        "Everything you saved stays in your account. This device's copy, its reminders and any unsaved drafts are removed.",
      confirmLabel: "Sign out",
    };
  }
  return {
    title: `${formatCount(pendingCount, "item")} not synced yet`,
    message:
      "Signing out clears this device, so anything that hasn't reached your account will be lost. To keep it, stay signed in until it has uploaded.",
    confirmLabel: "Sign out anyway",
    cancelLabel: "Stay signed in",
    isDestructive: true,
  };
}
