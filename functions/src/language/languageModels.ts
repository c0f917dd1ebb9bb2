import { loadSentenceEncoder, type SentenceEncoder } from "./sentenceEncoder";
import { loadTextAnalyzer, type TextAnalyzer } from "./textAnalyzer";
import { loadThesaurus, type Thesaurus } from "./thesaurus";

// Each model loads on its first use in a process.

export type EmbeddingModels = SentenceEncoder & { analyzeText: TextAnalyzer };
export type LanguageModels = EmbeddingModels & Thesaurus;

export async function loadEmbeddingModels(): Promise<EmbeddingModels> {
  return { ...(await loadSentenceEncoder()), analyzeText: await loadTextAnalyzer() };
}

export async function loadLanguageModels(): Promise<LanguageModels> {
  return { ...(await loadEmbeddingModels()), ...(await loadThesaurus()) };
}
