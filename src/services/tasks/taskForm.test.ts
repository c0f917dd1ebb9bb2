import { expect, it } from "vitest";

import { buildTaskValues, EMPTY_TASK_VALUES, openTaskValuesSchema } from "./taskForm";

it("prefills the area, link and due date from the source memory", () => {
  const source = { id: "memory-1", area: "home", createdAt: Date.parse("2027-02-10T11:00") };

  expect(buildTaskValues("call the\nplumber tomorrow", source)).toMatchObject({
    title: "call the plumber tomorrow",
    area: "home",
    memoryId: "memory-1",
    dueAt: Date.parse("2027-02-11T09:00"),
  });
});

it("continues a selection over 200 characters in the note", () => {
  const { title, note } = buildTaskValues(`${"word ".repeat(39)}boundary remainder`, null);

  expect([title, note]).toEqual([`${"word ".repeat(38)}word…`, "…boundary remainder"]);
});

it.each([
  ["an empty title", { title: " " }, "Give the task a title."],
  ["a title of 201 characters", { title: "a".repeat(201) }, "A title can be up to 200 characters."],
  [
    "a fire time in the past",
    { title: "Pay", dueAt: Date.now() + 60_000, remindOffsetMin: 60 },
    "That reminder time has passed. Choose a new time, or no reminder.",
  ],
])("refuses %s", (_, values, message) => {
  const { error } = openTaskValuesSchema.safeParse({ ...EMPTY_TASK_VALUES, ...values });

  expect(error.issues).toMatchObject([{ message }]);
});
