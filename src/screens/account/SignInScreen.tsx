import { useEffect, useState, type ReactNode } from "react";

import { SignedOutLayout } from "../../components/account/SignedOutLayout";
import { ActionButton } from "../../components/base/ActionButton";
import { NoticeBanner, type NoticeBannerProps } from "../../components/base/NoticeBanner";
import { useBackButton } from "../../components/base/useBackButton";
import type { EmailedLink } from "../../hooks/account/useSendEmailedLink";
import { clearRedemptionResult, useMagicLinkStore } from "../../stores/magicLinkStore";
import { CheckEmailPanel } from "./CheckEmailPanel";
import { SignInForm } from "./SignInForm";

type SignInScreenProps = { expiredEmail: string | null; wasAccountDeleted: boolean };

export function SignInScreen(props: SignInScreenProps): ReactNode {
  const notice = useSignInNotice(props);
  const [email, setEmail] = useState(props.expiredEmail ?? "");
  const [sentLink, setSentLink] = useState<EmailedLink | null>(null);

  useBackButton(sentLink !== null, () => setSentLink(null));

  function showSentLink(link: EmailedLink): void {
    setEmail(link.email);
    setSentLink(link);
  }

  return (
    <SignedOutLayout>
      {notice && <NoticeBanner {...notice} />}
      {sentLink ? (
        <>
          <CheckEmailPanel link={sentLink} />
          <ActionButton variant="text" label="Back to sign in" onPress={() => setSentLink(null)} />
        </>
      ) : (
        <SignInForm initialEmail={email} onLinkSent={showSentLink} />
      )}
    </SignedOutLayout>
  );
}

function useSignInNotice({
  expiredEmail,
  wasAccountDeleted,
}: SignInScreenProps): NoticeBannerProps | null {
  const { isRedeeming, errorMessage } = useMagicLinkStore();
  useEffect(() => clearRedemptionResult, []);

  if (isRedeeming) return { icon: "hourglass-outline", message: "Signing you in…" };
  if (errorMessage) return { variant: "error", message: errorMessage };
  if (wasAccountDeleted) {
    return { icon: "checkmark-circle-outline", message: "Your account has been deleted." };
  }
  if (!expiredEmail) return null;
  return { message: "Please sign in again. Everything you saved on this device is still here." };
}
