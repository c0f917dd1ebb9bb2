import { FieldValue, type Firestore, type Transaction } from "firebase-admin/firestore";

import { COLLECTIONS } from "../../../domain/collections";
import type { Memory } from "../../../domain/memory";
import { buildMemoryText, buildNoteText, type MemoryText } from "../../../domain/memoryText";
import {
  correctionSchema,
  parseTextParts,
  textPartSchema,
  type TextPart,
  type TextSection,
} from "../../../domain/textSection";
import { queryByMemory, type MemoryKey } from "../memoryDocuments";

// Well under Firestore's 1 MiB, so that a phone parses a part without dropping many frames.
const TARGET_PART_BYTES = 256 * 1024;

/** Returns at least one part, so that a device can tell an empty text from one that is missing. */
export function buildTextParts(key: MemoryKey, sections: TextSection[]): TextPart[] {
  let currentGroup: TextSection[] = [];
  let currentBytes = 0;
  const groups = [currentGroup];
  for (const section of sections) {
    const sectionBytes = Buffer.byteLength(JSON.stringify(section));
    if (currentGroup.length > 0 && currentBytes + sectionBytes > TARGET_PART_BYTES) {
      currentGroup = [];
      currentBytes = 0;
      groups.push(currentGroup);
    }
    currentGroup.push(section);
    currentBytes += sectionBytes;
  }
  return groups.map((group, partIndex) => ({
    ...key,
    id: `${key.memoryId}_${partIndex}`,
    partIndex,
    partCount: groups.length,
    sectionsJson: JSON.stringify(group),
  }));
}

export function writeTextPart(
  firestore: Firestore,
  transaction: Transaction,
  part: TextPart,
): void {
  transaction.set(firestore.collection(COLLECTIONS.textParts).doc(part.id), {
    ...part,
    serverUpdatedAt: FieldValue.serverTimestamp(),
  });
}

/** Returns a note's body, or the extracted text with the owner's corrections applied. */
export async function readMemoryText(firestore: Firestore, memory: Memory): Promise<MemoryText> {
  if (memory.kind === "note") return buildNoteText(memory.body ?? "");
  const key = { userId: memory.userId, memoryId: memory.id };
  const [parts, corrections] = await Promise.all([
    queryByMemory(firestore, COLLECTIONS.textParts, key).get(),
    queryByMemory(firestore, COLLECTIONS.corrections, key).get(),
  ]);
  return buildMemoryText(
    parseTextParts(parts.docs.map((part) => textPartSchema.parse(part.data()))),
    corrections.docs.map((correction) => correctionSchema.parse(correction.data())),
  );
}
