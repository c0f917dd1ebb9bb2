import { JPEG_MIME, PDF_MIME } from "../../domain/media";
import type { ReminderOffset } from "../../domain/task";
import type { NewMediaMemory, NewNote } from "../../src/types/library";

/** `fileNames` are in dev/seed/files/. */
type SampleMedia = Omit<NewMediaMemory, "id" | "sourcePaths"> & { fileNames: string[] };

export type SampleTask = {
  title: string;
  dueInDays?: number;
  remindOffsetMin?: ReminderOffset;
  isDone?: boolean;
};

export type SampleMemory = (Omit<NewNote, "id"> | SampleMedia) & {
  ageMinutes: number;
  tasks?: SampleTask[];
};

const DAY_MINUTES = 24 * 60;

/** Oldest first. */
export const SAMPLE_MEMORIES: SampleMemory[] = [
  {
    kind: "document",
    title: "Home insurance policy",
    area: "money",
    ageMinutes: 9 * DAY_MINUTES + 95,
    mime: PDF_MIME,
    fileName: "home-insurance.pdf",
    fileNames: ["home-insurance.pdf"],
    tasks: [{ title: "Compare quotes before it renews" }],
  },
  {
    title: "Weekend walks",
    area: "ideas",
    ageMinutes: 6 * DAY_MINUTES + 41,
    body: "A little book of our favourite walks, one page each, with a map the children draw.\n\nStart with the reservoir loop and the bluebell wood.",
  },
  {
    kind: "photo",
    title: "Kettle receipt",
    area: "money",
    ageMinutes: 4 * DAY_MINUTES + 312,
    mime: JPEG_MIME,
    fileNames: ["receipt.jpg"],
    tasks: [{ title: "Register the kettle's guarantee", dueInDays: -1 }],
  },
  {
    title: "Dentist",
    area: "health",
    ageMinutes: 4 * DAY_MINUTES + 27,
    body: "The dentist check-up is on 21 April at 3:40 pm. Park behind the library.",
  },
  {
    kind: "photo",
    title: "Ear infection medicine",
    area: "health",
    ageMinutes: 2 * DAY_MINUTES + 268,
    mime: JPEG_MIME,
    fileNames: ["prescription.jpg"],
    tasks: [{ title: "Collect the prescription", isDone: true }],
  },
  {
    kind: "meeting",
    title: "Kitchen refit",
    area: "home",
    ageMinutes: DAY_MINUTES + 203,
    mime: "audio/mp4",
    fileNames: ["meeting.m4a"],
    durationSec: 79,
    tasks: [{ title: "Pay the builder's deposit", dueInDays: 3, remindOffsetMin: 1440 }],
  },
  {
    title: "Gran's 80th",
    area: "family",
    ageMinutes: 338,
    body: "Lunch is at the Boathouse on 9 May at 12:30, table for eleven. The booking reference is BH-4471.\n\nRemember to order the lemon cake.\nAsk the cousins for old photos.",
    tasks: [{ title: "Order the lemon cake", dueInDays: 0, remindOffsetMin: 0 }],
  },
  {
    kind: "voice",
    title: "Before the weekend",
    area: "home",
    ageMinutes: 174,
    mime: "audio/mp4",
    fileNames: ["voice-note.m4a"],
    durationSec: 20,
    tasks: [{ title: "Call the plumber", dueInDays: 1, remindOffsetMin: 60 }],
  },
  {
    kind: "scan",
    title: "Museum visit letter",
    area: "school",
    ageMinutes: 52,
    mime: JPEG_MIME,
    fileNames: ["school-letter-1.jpg", "school-letter-2.jpg"],
  },
];
