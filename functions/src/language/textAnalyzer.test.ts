import { expect, it } from "vitest";

import { getContentTokens, loadTextAnalyzer } from "./textAnalyzer";
import { sliceRange } from "./textRanges";

const analyzeText = await loadTextAnalyzer();

function listTerms(text: string) {
  return getContentTokens(analyzeText(text)).map(({ term }) => term);
}

it.each([
  ["She paid the bills", "pay a bill"],
  ["Mum’s café", "mum's cafe"],
  ["Wi-Fi", "wifi"],
  ["home insur-\nance", "home insurance"],
])("gives %j the terms of %j", (text, equivalentText) => {
  expect(listTerms(text)).toEqual(listTerms(equivalentText));
});

it("gives each token its range in the original text", () => {
  const text = "🎉 Wi-Fi\tinsur-\nance 4.10pm";

  const words = getContentTokens(analyzeText(text)).map((token) => sliceRange(text, token));

  expect(words).toEqual(["Wi-Fi", "insur-\nance", "4.10pm"]);
});
