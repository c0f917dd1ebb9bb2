import { en, type ParsedResult } from "chrono-node";
import { addHours, startOfMinute } from "date-fns";

import { getDefaultDueTime } from "./dueDateOptions";

// Nobody means 3 am by "at 3".
const LAST_AFTERNOON_HOUR = 6;

/** Whether this device writes 22/11 rather than 11/22. */
function isDeviceDayFirst(): boolean {
  const formattedDate = new Date(2000, 10, 22).toLocaleDateString();
  return formattedDate.indexOf("22") <= formattedDate.indexOf("11");
}

/** Returns the first date in `text` that lies after `referenceTime`, when the text was captured. */
export function findDueDate(
  text: string,
  referenceTime: number,
  isDayFirst = isDeviceDayFirst(),
): number | null {
  const results = (isDayFirst ? en.GB : en.casual).parse(text, new Date(referenceTime), {
    forwardDate: true,
  });
  const dueTimes = results
    .filter(isPointInTime)
    .map((result) => resolveDueTime(result, referenceTime));
  return dueTimes.find((dueAt) => dueAt > referenceTime) ?? null;
}

/** Whether `text` names a day, and not only a time such as "by 8:30 am". */
export function mentionsDay(text: string): boolean {
  return en.casual
    .parse(text)
    .some(({ start }) => start.isCertain("day") || start.isCertain("weekday"));
}

/** Rejects a bare month, a duration ("for 7 days"), and words that only resemble a date ("sun cream"). */
function isPointInTime({ start, text }: ParsedResult): boolean {
  const hasDayOrHour =
    start.isCertain("day") || start.isCertain("weekday") || start.isCertain("hour");
  return hasDayOrHour && !/^(?:for\b|(?:now|sun|sat|wed)$)/i.test(text);
}

function resolveDueTime({ start, text }: ParsedResult, referenceTime: number): number {
  const date = startOfMinute(start.date());
  if (start.isCertain("hour")) {
    const hasMeridiem = start.isCertain("meridiem") || /\b0\d:/.test(text);
    const isAfternoon =
      !hasMeridiem && date.getHours() >= 1 && date.getHours() <= LAST_AFTERNOON_HOUR;
    return (isAfternoon ? addHours(date, 12) : date).getTime();
  }
  const hasTimeOfDay = /afternoon|evening|night/i.test(text);
  return hasTimeOfDay ? date.getTime() : getDefaultDueTime(date, referenceTime);
}
