import { useEffect } from "react";

import { clearRedemptionResult, useMagicLinkStore } from "../../stores/magicLinkStore";
import { useServices } from "../useServices";
import { useAccount } from "./useAccount";
import { useFormMutation, type FormMutation } from "./useFormMutation";
import { useReportUnexpectedError } from "./useReportUnexpectedError";

/** `password` is null when a magic link has renewed the sign-in. */
type DeletionInput = { confirmation: string; password: string | null };

type AccountDeletion = {
  deletion: FormMutation<DeletionInput>;
  /** True once a magic link has been redeemed while this hook is mounted. */
  isLinkRedeemed: boolean;
};

export function useDeleteAccount(): AccountDeletion {
  const { authGateway, functionsClient } = useServices();
  const { signOut } = useAccount();
  const reportUnexpectedError = useReportUnexpectedError();
  const isLinkRedeemed = useMagicLinkStore((state) => state.status === "redeemed");

  useEffect(clearRedemptionResult, []);

  const deletion = useFormMutation(async ({ confirmation, password }: DeletionInput) => {
    if (password !== null) await authGateway.reauthenticate(password);
    try {
      await functionsClient.callFunction("deleteAccount", { confirmation });
    } catch (error) {
      clearRedemptionResult();
      // If only the response was lost, the reload ends the session and the device is cleared.
      authGateway.reloadUser().catch(reportUnexpectedError);
      throw error;
    }
    await signOut({ wasAccountDeleted: true });
  });

  return { deletion, isLinkRedeemed };
}
