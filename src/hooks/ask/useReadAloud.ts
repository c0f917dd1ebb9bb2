import { useFocusEffect } from "@react-navigation/native";
import { speak, stop } from "expo-speech";
import { useCallback, useEffect, useState } from "react";

import { useAppLockStore } from "../../stores/appLockStore";

type ReadAloud = { speakingId: string | null; toggleSpeech: (id: string, text: string) => void };

/** Speaks one text at a time with the system voice, and stops when the screen is left or locked. */
export function useReadAloud(): ReadAloud {
  const [speakingId, setSpeakingId] = useState<string | null>(null);
  const isLocked = useAppLockStore((state) => state.isLocked);

  useFocusEffect(useCallback(() => () => void stop(), []));
  useEffect(() => {
    if (isLocked) void stop();
  }, [isLocked]);

  async function toggleSpeech(id: string, text: string): Promise<void> {
    await stop();
    if (id === speakingId) return setSpeakingId(null);
    const clearSpeakingId = (): void =>
      setSpeakingId((currentId) => (currentId === id ? null : currentId));
    setSpeakingId(id);
    speak(text, {
      language: "en",
      onDone: clearSpeakingId,
      onStopped: clearSpeakingId,
      onError: clearSpeakingId,
    });
  }

  return { speakingId, toggleSpeech: (id, text) => void toggleSpeech(id, text) };
}
