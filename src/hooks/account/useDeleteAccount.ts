import { clearRedemptionResult } from "../../stores/magicLinkStore";
import { useServices } from "../useServices";
import { useAccount } from "./useAccount";
import { useFormMutation, type FormMutation } from "./useFormMutation";
import { useReportUnexpectedError } from "./useReportUnexpectedError";

/** `password` is null when a magic link has renewed the sign-in. */
type DeletionInput = { confirmation: string; password: string | null };

export function useDeleteAccount(): FormMutation<DeletionInput> {
  const { authGateway, functionsClient } = useServices();
  const { signOut } = useAccount();
  const reportUnexpectedError = useReportUnexpectedError();

  return useFormMutation(async ({ confirmation, password }: DeletionInput) => {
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
}
