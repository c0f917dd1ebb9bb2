import { SAVE_FAILURE_MESSAGE } from "../../../domain/errors";
import { useLibrary } from "../useSession";
import { useShowError } from "../useShowError";

export function useRetryMemory(memoryId: string): () => void {
  const { memories } = useLibrary();
  const showError = useShowError();
  return () => {
    memories
      .retryMemory(memoryId)
      .catch((error: unknown) => showError(error, SAVE_FAILURE_MESSAGE));
  };
}
