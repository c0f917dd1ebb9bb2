import { randomUUID } from "expo-crypto";
import { useCallback, useEffect, useState } from "react";
import { AppState } from "react-native";
import { useStore } from "zustand";

import type { RecordingKind } from "../../../domain/memory";
import { RecordingSession } from "../../services/recording/RecordingSession";
import type { RecordingPhase } from "../../services/recording/recordingState";
import { runWithoutAppLock } from "../../stores/appLockStore";
import { useRecordingContext } from "./useRecordingContext";

export type RecordingHandle = {
  session: RecordingSession;
  phase: RecordingPhase;
  startRecording: () => void;
};

/** Starts recording on mount, or when the user returns from the settings with the permission. */
export function useRecordingSession(kind: RecordingKind): RecordingHandle {
  const context = useRecordingContext();
  const [session] = useState(() => new RecordingSession(context, randomUUID(), kind));
  const phase = useStore(session.store, (state) => state.phase);
  const startRecording = useCallback(
    () => void runWithoutAppLock(() => session.start()),
    [session],
  );

  useEffect(() => {
    startRecording();
    return () => void session.close();
  }, [session, startRecording]);

  useEffect(() => {
    if (phase !== "denied") return;
    const subscription = AppState.addEventListener("change", async (appState) => {
      if (appState === "active" && (await context.microphone.hasPermission())) startRecording();
    });
    return () => subscription.remove();
  }, [context, phase, startRecording]);

  return { session, phase, startRecording };
}
