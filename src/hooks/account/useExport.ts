import { format } from "date-fns";
import { throttle } from "es-toolkit";
import { useEffect, useRef, useState } from "react";

import {
  exportLibrary,
  type ExportProgress,
  type ExportResult,
} from "../../services/export/exportLibrary";
import { runWithoutAppLock, useAppLockStore } from "../../stores/appLockStore";
import { useServices } from "../useServices";
import { useSession } from "../useSession";
import { useShowError } from "../useShowError";
import { useReportUnexpectedError } from "./useReportUnexpectedError";

const PROGRESS_INTERVAL_MS = 100;

type ExportState =
  | { status: "idle" | "failed" }
  | { status: "running"; progress: ExportProgress | null }
  | { status: "finished"; result: ExportResult };

export type ExportControls = {
  state: ExportState;
  startExport: () => Promise<void>;
  cancelExport: () => void;
  shareArchive: (path: string) => Promise<void>;
};

/** Unmounting cancels a running export and deletes a finished archive. */
export function useExport(): ExportControls {
  const { fileStore, shareSheet } = useServices();
  const { userId, library } = useSession();
  const showError = useShowError();
  const reportUnexpectedError = useReportUnexpectedError();
  const [state, setState] = useState<ExportState>({ status: "idle" });
  const abortController = useRef<AbortController | null>(null);
  const archivePath = state.status === "finished" ? state.result.path : null;

  useEffect(() => () => abortController.current?.abort(), []);
  useEffect(() => {
    if (!archivePath) return;
    return () => void fileStore.deletePath(archivePath).catch(reportUnexpectedError);
  }, [archivePath, fileStore, reportUnexpectedError]);

  async function shareArchive(path: string): Promise<void> {
    try {
      const uri = await fileStore.getUri(path);
      const name = `Tuckaway-${format(Date.now(), "yyyy-MM-dd")}.zip`;
      await runWithoutAppLock(() => shareSheet.shareFile({ uri, name, mime: "application/zip" }));
    } catch (error) {
      showError(error, "The export couldn't be shared. Free some space and try again.");
    }
  }

  async function startExport(): Promise<void> {
    abortController.current = new AbortController();
    const { signal } = abortController.current;
    const onProgress = throttle(
      (progress: ExportProgress) => setState({ status: "running", progress }),
      PROGRESS_INTERVAL_MS,
      { edges: ["leading"] },
    );
    setState({ status: "running", progress: null });
    try {
      const result = await exportLibrary({ userId, library, fileStore, signal, onProgress });
      setState({ status: "finished", result });
      // The share sheet would open above the lock screen.
      if (!useAppLockStore.getState().isLocked) await shareArchive(result.path);
    } catch (error) {
      if (signal.aborted) return;
      reportUnexpectedError(error);
      setState({ status: "failed" });
    }
  }

  function cancelExport(): void {
    abortController.current?.abort();
    setState({ status: "idle" });
  }

  return { state, startExport, cancelExport, shareArchive };
}
