import { maxBy } from "es-toolkit";

type KeywordRun = { words: string[]; followsDeterminer: boolean };

/** Every word of a search must match, so each further keyword risks an empty result. */
const MAX_KEYWORD_COUNT = 2;

const DETERMINERS = new Set("a an the my our your his her its their".split(" "));

/** English function words, and the verbs and nouns that frame a question without being its topic. */
const STOP_WORDS = new Set(
  `what when where which who whom whose why how much many long often old far
   am is are was were be been being do does did have has had not cannot
   can could may might must shall should will would
   i me we us you he him she it they them this that these those there here
   any some anything something anyone someone all each every next last again
   about after at before by during for from in into of off on out over to until up with
   and or but if so than then as please
   tell say said show find know remember remind mention mentioned need get got go going
   time date day name number kind`.split(/\s+/),
);

const WORD_PATTERN = /[\p{L}\p{N}](?:\S*[\p{L}\p{M}\p{N}])?/gu;
const CLITIC_PATTERN = /['’](?:s|d|m|ll|re|ve)$/i;
const NEGATED_VERB_PATTERN = /n['’]t$/;

/**
 * Returns the topic of an English question as a search query: "How much is the school trip?" gives
 * "school trip". Returns "" if the question has only function words.
 */
export function extractKeywords(question: string): string {
  const runs = listKeywordRuns(question);
  // A determiner starts a noun phrase, whose words a memory is likelier to share than a verb.
  const nounPhrases = runs.filter((run) => run.followsDeterminer);
  const longestNounPhrase = maxBy(nounPhrases, (run) => run.words.length);
  const keywords = longestNounPhrase?.words ?? runs.flatMap((run) => run.words);
  return keywords.slice(0, MAX_KEYWORD_COUNT).join(" ");
}

function listKeywordRuns(question: string): KeywordRun[] {
  const runs: KeywordRun[] = [{ words: [], followsDeterminer: false }];
  for (const [source] of question.matchAll(WORD_PATTERN)) {
    const word = source.replace(CLITIC_PATTERN, "");
    const key = word.toLowerCase();
    if (DETERMINERS.has(key) || STOP_WORDS.has(key) || NEGATED_VERB_PATTERN.test(key)) {
      runs.push({ words: [], followsDeterminer: DETERMINERS.has(key) });
    } else {
      runs.at(-1)?.words.push(word);
    }
  }
  return runs.filter((run) => run.words.length > 0);
}
