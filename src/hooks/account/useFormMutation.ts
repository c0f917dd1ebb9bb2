import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { getUserMessage } from "../../../domain/errors";
import { useReportUnexpectedError } from "./useReportUnexpectedError";

export type FormMutation<Variables> = UseMutationResult<void, Error, Variables> & {
  errorMessage: string | null;
};

/** A mutation whose failure is shown inline, beside the control that started it. */
export function useFormMutation<Variables = void>(
  mutationFn: (variables: Variables) => Promise<void>,
): FormMutation<Variables> {
  const mutation = useMutation<void, Error, Variables>({
    mutationFn,
    onError: useReportUnexpectedError(),
  });
  const errorMessage =
    mutation.error && getUserMessage(mutation.error, "That didn't work. Try again in a moment.");
  return { ...mutation, errorMessage };
}
