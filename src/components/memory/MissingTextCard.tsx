import type { ReactNode } from "react";

import { isRecordingKind, type Memory } from "../../../domain/memory";
import { SurfaceCard } from "../base/SurfaceCard";
import { ThemedText } from "../base/ThemedText";

export function MissingTextCard({ memory }: { memory: Memory }): ReactNode {
  return (
    <SurfaceCard>
      <ThemedText color="mutedText">{describeMissingText(memory)}</ThemedText>
    </SurfaceCard>
  );
}

function describeMissingText({ kind, status, transcript, extractedText }: Memory): string {
  const isRecording = isRecordingKind(kind);
  if (status === "failed")
    return "There's no text to show, but your original is safe. You can share it from the menu above.";
  // A ready memory's full text arrives separately, a moment after the memory itself.
  if (status !== "ready" || transcript || extractedText) {
    return `The ${isRecording ? "transcript" : "text"} will appear here. You don't need to wait for it.`;
  }
  return isRecording ? "No speech found" : "No text found";
}
