import { COLLECTIONS } from "../../domain/collections";
import { MAX_INLINE_TEXT_LENGTH } from "../../domain/limits";
import { isRecordingKind, memorySchema, type Memory } from "../../domain/memory";
import { buildMemoryText } from "../../domain/memoryText";
import type { TextPart, TextSection } from "../../domain/textSection";
import { sliceText } from "../../domain/truncateText";
import { buildTextSection } from "./buildTextSection";
import type { FakeDocumentStore } from "./fakeDocumentStore";

type SectionInput = Pick<TextSection, "text"> & Partial<TextSection>;

/** Writes what `processMemory` would. Each call first waits until the memory has been pushed. */
export type FakeProcessing = {
  /** A note needs no `sections`. */
  completeProcessing(memoryId: string, sections?: SectionInput[]): Promise<void>;
  failProcessing(
    memoryId: string,
    errorMessage: string,
    failedStep?: Memory["failedStep"],
  ): Promise<void>;
};

export function createFakeProcessing(store: FakeDocumentStore): FakeProcessing {
  async function waitForMemory(memoryId: string): Promise<Memory> {
    const fields = await new Promise((resolve) => {
      function resolveIfPushed(): void {
        const document = store.getDocument(COLLECTIONS.memories, memoryId);
        if (!document) return;
        unsubscribe();
        resolve(document.fields);
      }
      const unsubscribe = store.subscribeToWrites(resolveIfPushed);
      resolveIfPushed();
    });
    return memorySchema.parse(fields);
  }

  function storeExtractedText(memory: Memory, sections: TextSection[]): Partial<Memory> {
    const part: TextPart = {
      id: `${memory.id}_0`,
      userId: memory.userId,
      memoryId: memory.id,
      partIndex: 0,
      partCount: 1,
      sectionsJson: JSON.stringify(sections),
    };
    store.setDocument(COLLECTIONS.textParts, part.id, part);
    const inlineText = sliceText(buildMemoryText(sections).text, MAX_INLINE_TEXT_LENGTH);
    if (isRecordingKind(memory.kind)) return { transcript: inlineText };
    const lastPageIndex = sections.at(-1)?.pageIndex ?? null;
    return {
      extractedText: inlineText,
      pageCount: lastPageIndex === null ? null : lastPageIndex + 1,
    };
  }

  function updateMemory(memoryId: string, fields: Partial<Memory>): void {
    store.updateDocument(COLLECTIONS.memories, memoryId, { progress: null, ...fields });
  }

  return {
    async completeProcessing(memoryId, sectionInputs = []) {
      const memory = await waitForMemory(memoryId);
      const sections = sectionInputs.map(buildTextSection);
      const hasExtractedText = memory.kind !== "note" && sections.length > 0;
      const fields = hasExtractedText ? storeExtractedText(memory, sections) : {};
      updateMemory(memoryId, { ...fields, status: "ready", errorMessage: null, failedStep: null });
    },
    async failProcessing(memoryId, errorMessage, failedStep = "extract") {
      await waitForMemory(memoryId);
      updateMemory(memoryId, { status: "failed", errorMessage, failedStep });
    },
  };
}
