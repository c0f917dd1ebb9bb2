import { importFiles } from "../../services/capture/importFiles";
import { dismissToast } from "../../stores/feedbackStore";
import type { SourceFile } from "../../types/captureServices";
import { useShowError } from "../useShowError";
import { useCaptureContext } from "./useCaptureContext";
import { useOpenDraft } from "./useOpenDraft";

export const FILE_ERROR_MESSAGE =
  "Couldn't open that file. Check that it has downloaded and that you have free space.";

/** Returns a function that opens picked or shared files as drafts, and explains a refusal. */
export function useOpenFiles(): (files: SourceFile[]) => Promise<void> {
  const context = useCaptureContext();
  const openDraft = useOpenDraft();
  const showError = useShowError();
  return async (files) => {
    // The refusal of an earlier file would read as a refusal of these.
    dismissToast();
    const { drafts, errors } = await importFiles(context, files);
    drafts.forEach(openDraft);
    for (const error of errors) showError(error, FILE_ERROR_MESSAGE);
  };
}
