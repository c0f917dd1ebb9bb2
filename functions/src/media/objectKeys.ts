import type { MemoryKey } from "../memoryDocuments";

export function buildObjectPrefix({ userId, memoryId }: MemoryKey): string {
  return `${userId}/${memoryId}/`;
}

export function buildObjectKey(key: MemoryKey, fileId: string): string {
  return buildObjectPrefix(key) + fileId;
}
