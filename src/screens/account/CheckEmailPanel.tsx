import type { ReactNode } from "react";

import { MAGIC_LINK_LIFETIME_MIN } from "../../../domain/limits";
import { TopicCard } from "../../components/account/TopicCard";
import { ActionButton } from "../../components/base/ActionButton";
import { AnnouncedText } from "../../components/base/AnnouncedText";
import { NoticeBanner } from "../../components/base/NoticeBanner";
import { useSendEmailedLink, type EmailedLink } from "../../hooks/account/useSendEmailedLink";
import { PastedLinkField } from "./PastedLinkField";

type CheckEmailPanelProps = { link: EmailedLink };

export function CheckEmailPanel({ link }: CheckEmailPanelProps): ReactNode {
  const resend = useSendEmailedLink();
  const isMagicLink = link.kind === "magicLink";
  return (
    <TopicCard icon="mail-unread-outline" title="Check your e-mail">
      <AnnouncedText
        color="mutedText"
        text={
          isMagicLink
            ? `We've sent a link to ${link.email}. Open it on this device within ${MAGIC_LINK_LIFETIME_MIN} minutes.`
            : `If ${link.email} has an account, we've sent it a link to choose a new password.`
        }
      />
      {isMagicLink && <PastedLinkField key={resend.submittedAt} />}
      {resend.errorMessage && <NoticeBanner variant="error" message={resend.errorMessage} />}
      {resend.isSuccess && (
        <NoticeBanner
          icon="checkmark-circle-outline"
          message="Sent again. Check your junk mail too."
        />
      )}
      <ActionButton
        variant="secondary"
        label="Send it again"
        isBusy={resend.isPending}
        onPress={() => resend.mutate(link)}
      />
    </TopicCard>
  );
}
