import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { QueryClientProvider } from "@tanstack/react-query";
import { useEffect, useState, type ReactNode } from "react";

import { useServices } from "../hooks/useServices";
import { SessionContext, type Session } from "../hooks/useSession";
import { createQueryClient, invalidateOnIndexChange } from "../services/queryClient";

export type SessionProvidersProps = { session: Session; children: ReactNode };

export function SessionProviders({ session, children }: SessionProvidersProps): ReactNode {
  const { errorReporter } = useServices();
  const [queryClient] = useState(() => createQueryClient(errorReporter));
  const { memoryIndex } = session.library;

  useEffect(() => invalidateOnIndexChange(queryClient, memoryIndex), [queryClient, memoryIndex]);
  // The microtask runs after the children have unsubscribed, so their eviction timers are cleared too.
  useEffect(() => () => queueMicrotask(() => queryClient.clear()), [queryClient]);

  return (
    <SessionContext value={session}>
      <QueryClientProvider client={queryClient}>
        <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
      </QueryClientProvider>
    </SessionContext>
  );
}
