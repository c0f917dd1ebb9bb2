import { expect, it } from "vitest";

import { buildMemory } from "../../../dev/fakes/buildMemory";
import { suggestTasks } from "./suggestTasks";

const CAPTURED_AT = Date.parse("2027-02-10T11:00");

function suggestTitles(kind, text, now = CAPTURED_AT) {
  return suggestTasks(buildMemory({ kind, createdAt: CAPTURED_AT }), text, now).map(
    ({ title }) => title,
  );
}

it.each([
  [
    "scan",
    "The visit costs £18.50. Please return the\nform by 14 March.",
    ["Return the form by 14 March"],
  ],
  ["voice", "It rained. I need to call the plumber because the tap drips.", ["Call the plumber"]],
  [
    "meeting",
    "Fine. I’ll send Mr. Okafor the plans on Friday.",
    ["Send Mr. Okafor the plans on Friday"],
  ],
  ["voice", "I will choose the paint, and we both like green.", ["Choose the paint"]],
  ["note", "- buy stamps\n- don't forget to book the MOT", ["Buy stamps", "Book the MOT"]],
])("suggests what a %s asks for", (kind, text, expected) => {
  expect(suggestTitles(kind, text)).toEqual(expected);
});

it.each([
  [
    "a receipt's dates",
    "photo",
    "Kettle £24.99\nDate 12/03/2027 14:02\nOrder date 12/03/2027\nPlease check your change.",
  ],
  ["a printed instruction without a date", "document", "Please call us on 0800 123 456."],
  ["a printed time without a day", "scan", "Please bring your child by 8:30 am."],
  ["a condition", "note", "If it rains, we'll cancel the picnic on Friday."],
  ["a negation", "note", "We don't need to bring lunch on Friday."],
  ["a noun that is spelt like a verb", "note", "Book club is on Friday."],
  ["a question", "meeting", "Do we need to pay the deposit on Friday?"],
])("suggests nothing for %s", (_, kind, text) => {
  expect(suggestTitles(kind, text)).toEqual([]);
});

it("drops a suggestion whose date has passed since the capture", () => {
  expect(
    suggestTitles("note", "Return the form by 14 March", Date.parse("2027-03-20T09:00")),
  ).toEqual([]);
});
