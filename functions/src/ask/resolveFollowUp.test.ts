import { expect, it } from "vitest";

import { loadLanguageModels } from "../language/languageModels";
import { resolveFollowUp } from "./resolveFollowUp";

const models = await loadLanguageModels();

it.each([
  ["How much is the water bill?", "And when is it due?", "when is the water bill due?"],
  ["How much is the water bill?", "What about the gas bill?", "How much is the gas bill?"],
  ["When is Ana's piano lesson?", "And Ben's?", "When is Ben's piano lesson?"],
  ["Who is the plumber?", "What's his number?", "What's the plumber number?"],
  ["When is the party?", "Where?", "Where for the party?"],
])("after %j, completes %j", (previousText, text, expectedText) => {
  expect(resolveFollowUp(models, text, previousText)).toBe(expectedText);
});

it.each([
  "And when is the dentist?",
  "How long does it take to boil an egg?",
  "Where did Ana leave her coat?",
  "Where did I park?",
])("leaves the independent question %j unchanged", (text) => {
  expect(resolveFollowUp(models, text, "How much is the water bill?")).toBe(text);
});
