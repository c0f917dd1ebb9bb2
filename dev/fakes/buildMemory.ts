import type { Memory } from "../../domain/memory";
import { buildNewMemory } from "../../src/services/library/newMemory";

/** Returns a `ready` note with `fields` in place of the defaults. */
export function buildMemory(fields: Partial<Memory> = {}): Memory {
  return {
    ...buildNewMemory("user-1", { id: "memory-1", kind: "note", title: null, area: "none" }),
    createdAt: 0,
    updatedAt: 0,
    status: "ready",
    revision: 0,
    ...fields,
  };
}
