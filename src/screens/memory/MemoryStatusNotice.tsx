import { useEffect, useRef, type ReactNode } from "react";
import { AccessibilityInfo, View, type StyleProp, type ViewStyle } from "react-native";

import { describeOfflineWait, describeStatus } from "../../../domain/describeMemory";
import type { Memory } from "../../../domain/memory";
import { NoticeBanner } from "../../components/base/NoticeBanner";
import { STATUS_ICONS } from "../../components/memory/MemoryListRow";
import { useRetryMemory } from "../../hooks/memory/useRetryMemory";
import { useIsOnline } from "../../hooks/useIsOnline";

type MemoryStatusNoticeProps = { memory: Memory; style: StyleProp<ViewStyle> };

export function MemoryStatusNotice({ memory, style }: MemoryStatusNoticeProps): ReactNode {
  const isOnline = useIsOnline();
  const retryMemory = useRetryMemory(memory.id);
  const previousStatus = useRef(memory.status);

  useEffect(() => {
    if (memory.status === "ready" && previousStatus.current !== "ready") {
      AccessibilityInfo.announceForAccessibility("This memory is ready");
    }
    previousStatus.current = memory.status;
  }, [memory.status]);

  const description = describeStatus(memory);
  if (!description) return null;
  return (
    <View testID="memory-status" style={style}>
      {memory.status === "failed" ? (
        <NoticeBanner
          variant="error"
          message={`${description}. ${memory.errorMessage ?? ""}`}
          action={memory.failedStep ? { label: "Retry", onPress: retryMemory } : undefined}
        />
      ) : (
        <NoticeBanner
          icon={STATUS_ICONS[memory.status]}
          message={isOnline ? description : `${description}. ${describeOfflineWait(memory)}`}
        />
      )}
    </View>
  );
}
