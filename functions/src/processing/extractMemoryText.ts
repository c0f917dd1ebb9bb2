import { range } from "es-toolkit";

import { MAX_INLINE_TEXT_LENGTH } from "../../../domain/limits";
import { buildPageImageFileId, JPEG_MIME, THUMBNAIL_FILE_ID } from "../../../domain/media";
import { isRecordingKind, type Memory } from "../../../domain/memory";
import { buildMemoryText } from "../../../domain/memoryText";
import type { TextSection } from "../../../domain/textSection";
import { sliceText } from "../../../domain/truncateText";
import { buildObjectKey } from "../media/objectKeys";
import { updateMemory, type MemoryKey } from "../memoryDocuments";
import { runConcurrently } from "../runConcurrently";
import type { FunctionServices, ObjectStore } from "../services";
import { deleteCheckpoints, readCheckpoints, writeCheckpoint } from "./checkpoints";
import type { ExtractedUnit, Extractor } from "./extractor";
import { openExtractor } from "./openExtractor";
import type { ProcessingRun } from "./processingRun";
import { splitSection } from "./splitSection";
import { buildTextParts, writeTextPart } from "./textParts";

// A second page keeps the CPU busy while the first waits for storage. A segment hardly waits.
const UNIT_CONCURRENCY = { page: 2, segment: 1 };
// Each progress write fires a trigger and syncs to every device.
const MIN_PROGRESS_INTERVAL_MS = 2_000;

/** Stores the memory's text parts and images, then sets the fields that announce them to devices. */
export async function extractMemoryText(
  services: FunctionServices,
  run: ProcessingRun,
  memory: Memory,
): Promise<void> {
  const { firestore } = services;
  const extractor = await openExtractor(services.getObjectStore(), memory);
  const sections = await extractSections(services, run, extractor).finally(() => extractor.close());

  // One transaction each: a long text exceeds the 10 MiB that a Firestore request holds.
  for (const part of buildTextParts(run.key, sections)) {
    await run.commit((transaction) => writeTextPart(firestore, transaction, part));
  }
  const inlineText = sliceText(buildMemoryText(sections).text, MAX_INLINE_TEXT_LENGTH);
  const lastPageIndex = sections.at(-1)?.pageIndex ?? null;
  await run.commit((transaction) =>
    updateMemory(firestore, transaction, memory.id, {
      [isRecordingKind(memory.kind) ? "transcript" : "extractedText"]: inlineText,
      pageCount: lastPageIndex === null ? null : lastPageIndex + 1,
      progress: null,
    }),
  );
  await deleteCheckpoints(firestore, run.key);
}

/** Extracts each unit that has no checkpoint. Returns the sections of all units, in unit order. */
async function extractSections(
  services: FunctionServices,
  run: ProcessingRun,
  extractor: Extractor,
): Promise<TextSection[]> {
  const { firestore } = services;
  const completedUnits = await readCheckpoints(firestore, run.key);
  const unitIndexes = range(extractor.unitCount);
  const reportProgress = createProgressReporter(services, run, extractor);

  await runConcurrently(
    unitIndexes.filter((unitIndex) => !completedUnits.has(unitIndex)),
    UNIT_CONCURRENCY[extractor.unit],
    async (unitIndex) => {
      await reportProgress(completedUnits.size);
      const unit = await extractor.extractUnit(unitIndex);
      await storeUnitImages(services.getObjectStore(), run.key, unitIndex, unit);
      const sections = unit.sections.flatMap(splitSection);
      await run.commit((transaction) =>
        writeCheckpoint(firestore, transaction, run.key, { unitIndex, sections }),
      );
      completedUnits.set(unitIndex, sections);
    },
  );
  return unitIndexes.flatMap((unitIndex) => completedUnits.get(unitIndex) ?? []);
}

function createProgressReporter(
  { firestore }: FunctionServices,
  run: ProcessingRun,
  { unit, unitCount }: Extractor,
): (completedCount: number) => Promise<void> {
  let lastReportTime = 0;
  return async (completedCount) => {
    if (unitCount === 1 || Date.now() - lastReportTime < MIN_PROGRESS_INTERVAL_MS) return;
    lastReportTime = Date.now();
    const progress = { unit, completedCount, totalCount: unitCount };
    await run.commit((transaction) =>
      updateMemory(firestore, transaction, run.key.memoryId, { progress }),
    );
  };
}

async function storeUnitImages(
  objectStore: ObjectStore,
  key: MemoryKey,
  unitIndex: number,
  { pageImage, thumbnail }: ExtractedUnit,
): Promise<void> {
  const images = { [buildPageImageFileId(unitIndex)]: pageImage, [THUMBNAIL_FILE_ID]: thumbnail };
  for (const [fileId, bytes] of Object.entries(images)) {
    if (bytes) await objectStore.putObject(buildObjectKey(key, fileId), { bytes, mime: JPEG_MIME });
  }
}
