import { differenceInCalendarDays, format, isSameYear } from "date-fns";

const RELATIVE_DAY_LABELS: Record<number, string> = {
  [-1]: "Yesterday",
  0: "Today",
  1: "Tomorrow",
};

/** "8:45 am" */
export function formatTime(time: number): string {
  return format(time, "h:mm aaa");
}

/** "14 Mar", with the year when it is not the current one. */
export function formatShortDate(time: number, now: number): string {
  return format(time, isSameYear(time, now) ? "d MMM" : "d MMM yyyy");
}

/** "Today", "Tomorrow", "Yesterday" or "Sun 14 Mar". */
export function formatDay(time: number, now: number): string {
  const relativeLabel = RELATIVE_DAY_LABELS[differenceInCalendarDays(time, now)];
  return relativeLabel ?? `${format(time, "EEE")} ${formatShortDate(time, now)}`;
}

export function formatDayAndTime(time: number, now: number): string {
  return `${formatDay(time, now)}, ${formatTime(time)}`;
}
