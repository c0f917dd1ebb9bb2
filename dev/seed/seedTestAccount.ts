import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";

import { addDays, subMinutes } from "date-fns";
import { FieldValue, type Firestore } from "firebase-admin/firestore";

import { COLLECTIONS } from "../../domain/collections";
import { openLibrary } from "../../src/services/library/openLibrary";
import { getDefaultDueTime } from "../../src/services/tasks/dueDateOptions";
import { createTask, setTaskDone } from "../../src/services/tasks/taskActions";
import type { Library } from "../../src/types/library";
import type { FileStore } from "../../src/types/storage";
import { createNodeLibraryServices } from "../backend/createNodeLibraryServices";
import { signUpClient, type Credentials } from "../backend/emulatorClient";
import { SAMPLE_MEMORIES, type SampleMemory } from "./sampleCollection";
import { TEST_LOGIN } from "./testLogin";

type IdentifiedSample = SampleMemory & { id: string };

export async function seedTestAccount(
  adminFirestore: Firestore,
  credentials: Credentials = TEST_LOGIN,
): Promise<void> {
  const samples = SAMPLE_MEMORIES.map((sample) => ({ ...sample, id: randomUUID() }));
  await createAccountWithSamples(credentials, samples);

  // A memory is dated when it is saved, so the samples are moved into the past afterwards.
  for (const { id, ageMinutes } of samples) {
    await adminFirestore
      .collection(COLLECTIONS.memories)
      .doc(id)
      .update({
        createdAt: subMinutes(Date.now(), ageMinutes).getTime(),
        serverUpdatedAt: FieldValue.serverTimestamp(),
      });
  }
}

/** Saves the samples through the app's own library, and waits for the real pipeline to finish. */
export async function createAccountWithSamples(
  credentials: Credentials,
  samples: IdentifiedSample[],
): Promise<void> {
  const client = await signUpClient(credentials);
  const services = createNodeLibraryServices(client);
  const library = await openLibrary(services, client.user.uid);
  for (const sample of samples) {
    await saveMemory(library, services.fileStore, sample);
    await saveTasks(library, sample);
  }
  await waitUntilProcessed(library, samples.length);
  await library.close();
  await client.close();
}

async function saveMemory(
  { memories }: Library,
  fileStore: FileStore,
  sample: IdentifiedSample,
): Promise<void> {
  const { ageMinutes, tasks, ...content } = sample;
  if ("body" in content) return memories.createNote(content);
  const { fileNames, ...fields } = content;
  for (const fileName of fileNames)
    await fileStore.appendBytes(fileName, await readFile(`dev/seed/files/${fileName}`));
  await memories.createMediaMemory({ ...fields, sourcePaths: fileNames });
}

async function saveTasks({ tasks }: Library, sample: IdentifiedSample): Promise<void> {
  const now = Date.now();
  for (const { title, dueInDays, remindOffsetMin = null, isDone } of sample.tasks ?? []) {
    const taskId = randomUUID();
    const dueAt =
      dueInDays === undefined
        ? null
        : getDefaultDueTime(addDays(now, dueInDays), dueInDays < 0 ? 0 : now);
    await createTask(tasks, taskId, {
      title,
      note: "",
      area: sample.area,
      dueAt,
      remindOffsetMin,
      memoryId: sample.id,
    });
    if (isDone) await setTaskDone(tasks, taskId, true);
  }
}

function waitUntilProcessed({ memoryIndex }: Library, memoryCount: number): Promise<void> {
  return new Promise((resolve, reject) => {
    memoryIndex.subscribe(async () => {
      const { ready, failed } = await memoryIndex.countByStatus();
      if (failed > 0)
        reject(
          new Error(
            `failedCount=${failed} sample memories; rerun with EMULATOR_LOG_VERBOSITY=INFO`,
          ),
        );
      if (ready === memoryCount) resolve();
    });
  });
}
