import { addDays, isSameDay, isWeekend, nextMonday, nextSaturday, set } from "date-fns";
import { uniqWith } from "es-toolkit";

type DueDateOption = { label: string; dueAt: number };

const MORNING = { hours: 9, minutes: 0 };
const EVENING = { hours: 18, minutes: 0 };
const END_OF_DAY = { hours: 23, minutes: 59 };

/** The time for a due date that names no time: 9 am, or later if that has passed. */
export function getDefaultDueTime(day: Date, now: number): number {
  const dueTimes = [MORNING, EVENING].map((timeOfDay) => setTimeOfDay(day, timeOfDay));
  return dueTimes.find((dueAt) => dueAt > now) ?? setTimeOfDay(day, END_OF_DAY);
}

/** The quick date chips; a chip that would repeat an earlier one's day is left out. */
export function listDueDateOptions(now: number): DueDateOption[] {
  const options = [
    { label: "Today", day: new Date(now) },
    { label: "Tomorrow", day: addDays(now, 1) },
    { label: isWeekend(now) ? "Next weekend" : "This weekend", day: nextSaturday(now) },
    { label: "Next week", day: nextMonday(now) },
  ];
  return uniqWith(options, (first, second) => isSameDay(first.day, second.day)).map(
    ({ label, day }) => ({
      label,
      dueAt: getDefaultDueTime(day, now),
    }),
  );
}

function setTimeOfDay(day: Date, timeOfDay: { hours: number; minutes: number }): number {
  return set(day, { ...timeOfDay, seconds: 0, milliseconds: 0 }).getTime();
}
