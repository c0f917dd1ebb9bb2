import { afterEach, expect, it, vi } from "vitest";

import { buildTask } from "../../../dev/fakes/buildTask";
import { groupTasks } from "./groupTasks";

afterEach(() => vi.unstubAllEnvs());

function getGroupName({ timeZone, now, dueAt }) {
  vi.stubEnv("TZ", timeZone);
  return groupTasks([buildTask({ dueAt: Date.parse(dueAt) })], Date.parse(now))[0].name;
}

it("orders the groups, and each group's tasks by due time", () => {
  const now = Date.parse("2027-03-10T12:00");
  const tasks = [
    buildTask({ id: "done", done: true, dueAt: now - 1 }),
    buildTask({ id: "undated" }),
    buildTask({ id: "april", dueAt: Date.parse("2027-04-01T09:00") }),
    buildTask({ id: "tomorrow", dueAt: Date.parse("2027-03-11T00:00") }),
    buildTask({ id: "tonight", dueAt: Date.parse("2027-03-10T23:59") }),
    buildTask({ id: "morning", dueAt: Date.parse("2027-03-10T09:00") }),
  ];

  const groups = groupTasks(tasks, now).map((group) => [
    group.name,
    ...group.tasks.map(({ id }) => id),
  ]);

  expect(groups).toEqual([
    ["Overdue", "morning"],
    ["Today", "tonight"],
    ["Upcoming", "tomorrow", "april"],
    ["No date", "undated"],
    ["Done", "done"],
  ]);
});

it.each([
  ["just before midnight", "Europe/London", "2027-01-10T23:59Z", "2027-01-11T09:00Z", "Upcoming"],
  ["at midnight", "Europe/London", "2027-01-11T00:00Z", "2027-01-11T09:00Z", "Today"],
  ["after a 23-hour day", "Europe/London", "2027-03-28T00:10Z", "2027-03-28T23:30Z", "Upcoming"],
  ["late in a 25-hour day", "Europe/London", "2027-10-30T23:10Z", "2027-10-31T23:30Z", "Today"],
  ["in London", "Europe/London", "2027-01-10T15:00Z", "2027-01-11T02:00Z", "Upcoming"],
  [
    "after flying to New York",
    "America/New_York",
    "2027-01-10T15:00Z",
    "2027-01-11T02:00Z",
    "Today",
  ],
])("groups by the local day %s", (_, timeZone, now, dueAt, expected) => {
  expect(getGroupName({ timeZone, now, dueAt })).toBe(expected);
});
