import { expect, it } from "vitest";

import { buildTextSection } from "../../../dev/fakes/buildTextSection";
import { MAX_DOCUMENT_TEXT_LENGTH } from "../../../domain/limits";
import { parseTextParts } from "../../../domain/textSection";
import { splitSection } from "./splitSection";
import { buildTextParts } from "./textParts";

const KEY = { userId: "user-1", memoryId: "memory-1" };
const MAX_FIRESTORE_DOCUMENT_BYTES = 1024 * 1024;

it("stores the longest text in parts that each fit a Firestore document", () => {
  const text = "€".repeat(MAX_DOCUMENT_TEXT_LENGTH);
  const sections = splitSection(buildTextSection({ text }));

  const parts = buildTextParts(KEY, sections);

  expect(parseTextParts(parts)).toEqual(sections);
  for (const part of parts) {
    expect(part.partCount).toBe(parts.length);
    expect(Buffer.byteLength(JSON.stringify(part))).toBeLessThan(MAX_FIRESTORE_DOCUMENT_BYTES);
  }
});

it("stores one part for a memory without sections", () => {
  expect(buildTextParts(KEY, [])).toMatchObject([{ partCount: 1, sectionsJson: "[]" }]);
});
