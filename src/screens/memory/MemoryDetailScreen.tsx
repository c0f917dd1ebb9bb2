import type { ReactNode } from "react";

import { ScreenLayout } from "../../components/base/ScreenLayout";
import type { RootScreenProps } from "../../types/navigation";
import { MemoryDetailPane } from "./MemoryDetailPane";

export function MemoryDetailScreen({
  navigation,
  route,
}: RootScreenProps<"MemoryDetail">): ReactNode {
  return (
    <ScreenLayout>
      <MemoryDetailPane
        key={route.params.memoryId}
        target={route.params}
        onClose={() => navigation.goBack()}
      />
    </ScreenLayout>
  );
}
