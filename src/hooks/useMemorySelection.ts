import { useNavigation } from "@react-navigation/native";
import { useCallback, useState } from "react";

import { useHasTwoPanes } from "../components/base/TwoPaneLayout";
import type { MemoryTarget } from "../types/navigation";

export type MemorySelection = {
  /** The memory in the tablet's detail pane. */
  target: MemoryTarget | null;
  openMemory: (target: MemoryTarget) => void;
  closeMemory: () => void;
};

/** Opens a memory in the detail pane on a tablet, and as its own screen on a phone. */
export function useMemorySelection(): MemorySelection {
  const navigation = useNavigation();
  const hasTwoPanes = useHasTwoPanes();
  const [target, setTarget] = useState<MemoryTarget | null>(null);

  const openMemory = useCallback(
    (newTarget: MemoryTarget) => {
      if (hasTwoPanes) setTarget(newTarget);
      else navigation.navigate("MemoryDetail", newTarget);
    },
    [hasTwoPanes, navigation],
  );
  const closeMemory = useCallback(() => setTarget(null), []);

  return { target, openMemory, closeMemory };
}
