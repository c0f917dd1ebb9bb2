import { randomUUID } from "expo-crypto";

import { requestMagicLink } from "../../services/account/magicLink";
import { clearRedemptionResult } from "../../stores/magicLinkStore";
import { useServices } from "../useServices";
import { useFormMutation, type FormMutation } from "./useFormMutation";

export type EmailedLink = { kind: "magicLink" | "passwordReset"; email: string };

export function useSendEmailedLink(): FormMutation<EmailedLink> {
  const services = useServices();
  return useFormMutation(({ kind, email }: EmailedLink) => {
    clearRedemptionResult();
    return kind === "magicLink"
      ? requestMagicLink(services, email, randomUUID)
      : services.authGateway.sendPasswordReset(email);
  });
}
