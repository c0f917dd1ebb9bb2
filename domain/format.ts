import type { TextLocation } from "./memoryText";

/** 754 becomes "12:34", and 3754 becomes "1:02:34". */
export function formatDuration(durationSec: number): string {
  const totalSeconds = Math.floor(durationSec);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60);
  const seconds = String(totalSeconds % 60).padStart(2, "0");
  return hours > 0 ? `${hours}:${minutes.padStart(2, "0")}:${seconds}` : `${minutes}:${seconds}`;
}

/** For nouns whose plural ends in "s": "1 page", "3 pages". */
export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString("en-GB")} ${noun}${count === 1 ? "" : "s"}`;
}

/** "Page 2" or "12:40"; null for text that has neither pages nor times. */
export function formatLocation({ pageIndex, startSec }: TextLocation): string | null {
  if (pageIndex !== null) return `Page ${pageIndex + 1}`;
  return startSec === null ? null : formatDuration(startSec);
}
