import { loadSentenceEncoder, type SentenceEncoder } from "./sentenceEncoder";
import { loadTextAnalyzer, type TextAnalyzer } from "./textAnalyzer";

export type LanguageModels = SentenceEncoder & { analyzeText: TextAnalyzer };

/** Loads each model on the first call in a process. */
export async function loadLanguageModels(): Promise<LanguageModels> {
  return { ...(await loadSentenceEncoder()), analyzeText: await loadTextAnalyzer() };
}
