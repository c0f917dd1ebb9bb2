import { useQuery, useQueryClient } from "@tanstack/react-query";
import type { z } from "zod";

import { SAVE_FAILURE_MESSAGE } from "../../domain/errors";
import { buildUserPath } from "../services/userStorage";
import { useServices } from "./useServices";
import { useSession } from "./useSession";
import { useShowError } from "./useShowError";

/** A small per-user value kept on this device: undefined until it is read, null if it was never set. */
export function useStoredValue<Value>(
  name: string,
  schema: z.ZodType<Value>,
): [Value | null | undefined, (value: Value) => void] {
  const { keyValueStore } = useServices();
  const queryClient = useQueryClient();
  const showError = useShowError();
  const key = buildUserPath(useSession().userId, name);
  const { data } = useQuery({
    queryKey: [key],
    queryFn: async () =>
      schema.nullable().parse(JSON.parse((await keyValueStore.getItem(key)) ?? "null")),
  });

  function setValue(value: Value): void {
    queryClient.setQueryData([key], value);
    keyValueStore
      .setItem(key, JSON.stringify(value))
      .catch((error: unknown) => showError(error, SAVE_FAILURE_MESSAGE));
  }

  return [data, setValue];
}
