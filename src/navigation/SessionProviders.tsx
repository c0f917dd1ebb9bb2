import { QueryClientProvider } from "@tanstack/react-query";
import { useEffect, useState, type ReactNode } from "react";

import { SheetHost } from "../components/base/SheetModal";
import { useServices } from "../hooks/useServices";
import { SessionContext, type Session } from "../hooks/useSession";
import {
  createQueryClient,
  invalidateOnIndexChange,
  mirrorCollection,
  QUESTIONS_QUERY_KEY,
  TASKS_QUERY_KEY,
} from "../services/queryClient";

export type SessionProvidersProps = { session: Session; children: ReactNode };

export function SessionProviders({ session, children }: SessionProvidersProps): ReactNode {
  const { errorReporter } = useServices();
  const [queryClient] = useState(() => createQueryClient(errorReporter));
  const { memoryIndex, tasks, questions } = session.library;

  useEffect(() => invalidateOnIndexChange(queryClient, memoryIndex), [queryClient, memoryIndex]);
  useEffect(() => mirrorCollection(queryClient, TASKS_QUERY_KEY, tasks), [queryClient, tasks]);
  useEffect(
    () => mirrorCollection(queryClient, QUESTIONS_QUERY_KEY, questions),
    [queryClient, questions],
  );
  // The microtask runs after the children have unsubscribed, so their eviction timers are cleared too.
  useEffect(() => () => queueMicrotask(() => queryClient.clear()), [queryClient]);

  return (
    <SessionContext value={session}>
      <QueryClientProvider client={queryClient}>
        <SheetHost>{children}</SheetHost>
      </QueryClientProvider>
    </SessionContext>
  );
}
