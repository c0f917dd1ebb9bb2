import { expect, it } from "vitest";

import { indexes } from "../../firestore.indexes.json";
import { embedQuestion } from "./chunks/embedding";
import { loadEmbeddingModels } from "./language/languageModels";

// The emulator ignores indexes, and a deployed index skips vectors of any other dimension.
it("gives every vector index the dimension of the embeddings", async () => {
  const embedding = await embedQuestion(await loadEmbeddingModels(), "When is the dentist?");

  const dimensions = indexes
    .flatMap((index) => index.fields)
    .flatMap((field) => field.vectorConfig?.dimension ?? []);

  expect(new Set(dimensions)).toEqual(new Set([embedding.length]));
});
