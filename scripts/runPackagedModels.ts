// checkFunctionsPackage.mts bundles this like the production entry and runs it in the installed copy.
import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";
import path from "node:path";

import { sum } from "es-toolkit";

import { buildMemory } from "../dev/fakes/buildMemory";
import { MIN_COSINE_SIMILARITY } from "../domain/limits";
import { JPEG_MIME, PDF_MIME } from "../domain/media";
import { buildMemoryText, buildNoteText } from "../domain/memoryText";
import { generateClaims } from "../functions/src/ask/generateClaims";
import { embedChunks, embedQuestion } from "../functions/src/chunks/embedding";
import { buildChunkFields } from "../functions/src/chunks/memoryChunks";
import { loadLanguageModels } from "../functions/src/language/languageModels";
import { extractMedia } from "../tests/support/extractMedia";

const SAMPLES = [
  { fileName: "receipt.jpg", mime: JPEG_MIME, expectedText: /£\d/ },
  { fileName: "voice-note.m4a", mime: "audio/mp4", expectedText: /call the plumber/i },
  { fileName: "home-insurance.pdf", mime: PDF_MIME, expectedText: /insurance/i },
] as const;

/** Loading the entry does not load the packages that it imports on first use. */
async function checkImports(): Promise<void> {
  const bundle = await readFile("lib/index.js", "utf8");
  const specifiers = new Set(bundle.match(/(?<=\b(?:require|import)\(")[^"]+/g));
  for (const specifier of specifiers) await import(specifier);
  console.log(`Imported ${specifiers.size} modules`);
}

async function checkExtraction(): Promise<void> {
  for (const { fileName, mime, expectedText } of SAMPLES) {
    const bytes = await readFile(path.join(process.env.SAMPLE_DIRECTORY ?? "", fileName));
    const { text } = buildMemoryText((await extractMedia(bytes, mime)).sections);
    assert.match(text, expectedText);
    console.log(`Extracted ${text.length} characters from ${fileName}`);
  }
}

async function checkAnswer(): Promise<void> {
  const question = "How much is the school trip?";
  const models = await loadLanguageModels();
  const memory = buildMemory();
  const fields = await buildChunkFields(memory, buildNoteText("The school trip costs £40."));
  const [chunkVector = []] = await embedChunks(models, memory, fields);
  const questionVector = await embedQuestion(models, question);
  const similarity = sum(questionVector.map((value, index) => value * (chunkVector[index] ?? 0)));
  const retrievalFields = { id: "chunk", similarity, memoryTitle: "", memoryCreatedAt: 0 };
  const chunks = fields.map((chunk) => ({ ...chunk, ...retrievalFields }));

  const { claims } = await generateClaims(models, { question, chunks }, null);

  const answer = claims.map(({ text }) => text).join(" ");
  assert.ok(similarity >= MIN_COSINE_SIMILARITY);
  assert.match(answer, /£40/);
  console.log(`Answered "${answer}" at similarity ${similarity.toFixed(2)}`);
}

void checkImports().then(checkExtraction).then(checkAnswer);
