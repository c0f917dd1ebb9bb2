import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";

import {
  DELETION_CONFIRMATION,
  deletionRequestSchema,
  passwordSchema,
} from "../../../domain/account";
import { PasswordField } from "../../components/account/PasswordField";
import { SettingsLayout } from "../../components/account/SettingsLayout";
import { TopicCard } from "../../components/account/TopicCard";
import { ActionButton } from "../../components/base/ActionButton";
import { FormTextField } from "../../components/base/FormTextField";
import { NoticeBanner } from "../../components/base/NoticeBanner";
import { ThemedText } from "../../components/base/ThemedText";
import { useAccount } from "../../hooks/account/useAccount";
import { useDeleteAccount } from "../../hooks/account/useDeleteAccount";
import { useSendEmailedLink, type EmailedLink } from "../../hooks/account/useSendEmailedLink";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useMagicLinkStore } from "../../stores/magicLinkStore";
import type { RootScreenProps } from "../../types/navigation";
import { CheckEmailPanel } from "./CheckEmailPanel";

export function DeleteAccountScreen({ navigation }: RootScreenProps<"DeleteAccount">): ReactNode {
  const { user } = useAccount();
  return (
    <SettingsLayout title="Delete account" onBack={navigation.goBack}>
      <TopicCard icon="warning-outline" title="This can't be undone">
        <ThemedText color="mutedText">
          Every memory, recording, file, task and question saved by {user.email} will be deleted,
          from our servers and from your devices.
        </ThemedText>
        <ActionButton
          variant="secondary"
          icon="download-outline"
          label="Export a copy first"
          onPress={() => navigation.navigate("Export")}
        />
      </TopicCard>
      <DeletionForm />
    </SettingsLayout>
  );
}

/** The user renews their sign-in with their password or with a magic link. */
function DeletionForm(): ReactNode {
  const { user } = useAccount();
  const isOnline = useIsOnline();
  const deletion = useDeleteAccount();
  const isLinkRedeemed = useMagicLinkStore((state) => state.isReauthenticated);
  const linkRequest = useSendEmailedLink();
  const link: EmailedLink = { kind: "magicLink", email: user.email };
  const usesPassword = user.hasPassword && !isLinkRedeemed;
  const errorMessage = deletion.errorMessage ?? linkRequest.errorMessage;

  const form = useForm({
    resolver: zodResolver(
      deletionRequestSchema.extend({ password: usesPassword ? passwordSchema : z.string() }),
    ),
    defaultValues: { confirmation: "", password: "" },
  });
  const submitForm = form.handleSubmit(({ confirmation, password }) => {
    linkRequest.reset();
    deletion.mutate({ confirmation, password: usesPassword ? password : null });
  });

  return (
    <>
      <FormTextField
        control={form.control}
        name="confirmation"
        label={`Type ${DELETION_CONFIRMATION} to confirm`}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      {usesPassword && (
        <PasswordField control={form.control} name="password" hint="So that we know it's you." />
      )}
      {isLinkRedeemed && (
        <NoticeBanner icon="checkmark-circle-outline" message="Thanks, we know it's you." />
      )}
      {!isLinkRedeemed && linkRequest.isSuccess && <CheckEmailPanel link={link} />}
      {!isLinkRedeemed && !linkRequest.isSuccess && (
        <ActionButton
          variant={usesPassword ? "text" : "secondary"}
          label={usesPassword ? "Confirm by e-mail instead" : "Confirm it's you by e-mail"}
          isBusy={linkRequest.isPending}
          onPress={() => linkRequest.mutate(link, { onSuccess: deletion.reset })}
        />
      )}
      {errorMessage && <NoticeBanner variant="error" message={errorMessage} />}
      {!isOnline && (
        <NoticeBanner
          icon="cloud-offline-outline"
          message="Deleting your account needs a connection."
        />
      )}
      <ActionButton
        variant="danger"
        icon="trash-outline"
        label="Delete everything"
        isBusy={deletion.isPending}
        disabled={!isOnline || !(usesPassword || isLinkRedeemed)}
        onPress={() => submitForm()}
      />
    </>
  );
}
