import { readFileSync } from "node:fs";

import { StackActions } from "@react-navigation/native";
import { act, fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { activateKeepAwakeAsync } from "expo-keep-awake";
import { AppState, Platform } from "react-native";

import { createFakeServices } from "../../../dev/fakes/createFakeServices";
import {
  createTestSession,
  pressButton,
  renderScreen,
} from "../../../tests/component/renderScreen";
import {
  audioDevice,
  RECORDER_PATH,
  resetAudioDevice,
} from "../../../tests/support/simulatedExpoAudio";
import { createRecordingServices } from "../../adapters/recording/createRecordingServices";

jest.mock(
  "expo-audio",
  () => jest.requireActual("../../../tests/support/simulatedExpoAudio").simulatedExpoAudio,
);
jest.mock("expo-keep-awake");
jest.mock("../memory/MemoryDetailScreen", () => ({ MemoryDetailScreen: () => null }));

const AUDIO_BYTES = new Uint8Array(readFileSync("tests/fixtures/voice-note.aac"));
const LIMITS = [
  { kind: "voice", limitSec: 1_800, limitText: "30 minutes" },
  { kind: "meeting", limitSec: 10_800, limitText: "3 hours" },
] as const;

beforeAll(() => {
  jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "setImmediate"] });
  if (Platform.OS === "android") jest.spyOn(Platform, "Version", "get").mockReturnValue(34);
});

beforeEach(resetAudioDevice);

function createSession() {
  return createTestSession({ ...createFakeServices(), ...createRecordingServices() });
}

async function openRecorder(kind: "voice" | "meeting" = "voice") {
  const session = await createSession();
  return { ...session, ...(await renderScreen(session, "Recorder", { kind })) };
}

async function startRecording(kind?: "voice" | "meeting") {
  const app = await openRecorder(kind);
  await screen.findByText("Recording");
  await app.services.fileStore.appendBytes(RECORDER_PATH, AUDIO_BYTES);
  return { ...app, recorder: audioDevice.recorder! };
}

function advanceTime(durationSec: number) {
  return act(() => audioDevice.recorder!.advanceTime(durationSec));
}

async function waitUntilMemoryOpens({ navigation, library }) {
  await waitFor(() => expect(navigation.getCurrentRoute().name).toBe("MemoryDetail"));
  return library.memoryIndex.getSummary(navigation.getCurrentRoute().params.memoryId);
}

function listMemories({ library }) {
  return library.memoryIndex.listMemories({ area: null, offset: 0, limit: 10 });
}

it("records background-capable mono AAC into the documents directory", async () => {
  const { recorder } = await startRecording();

  expect(audioDevice.audioMode.allowsBackgroundRecording).toBe(true);
  expect(recorder.options).toMatchObject({
    directory: "document",
    extension: ".aac",
    numberOfChannels: 1,
    outputFormat: Platform.select({ ios: "aac ", android: "aac_adts" }),
  });
});

it("saves on Stop, opens the memory and restores playback", async () => {
  const app = await startRecording("meeting");

  await pressButton("Stop");

  expect(await waitUntilMemoryOpens(app)).toMatchObject({
    kind: "meeting",
    mediaMime: "audio/mp4",
    durationSec: 20,
  });
  expect(app.recorder.isReleased).toBe(true);
  expect(audioDevice.audioMode.allowsRecording).toBeUndefined();
});

describe.each(LIMITS)("the $kind limit", ({ kind, limitSec, limitText }) => {
  it("is announced in the last minute", async () => {
    await startRecording(kind);
    await advanceTime(limitSec - 61);
    await screen.findByText(/8:59$/);
    expect(screen.queryByText(/Less than a minute left/)).toBeNull();

    await advanceTime(1);

    expect(await screen.findByText(/Less than a minute left/)).toBeOnTheScreen();
  });

  it("stops and saves, not counting a pause", async () => {
    const app = await startRecording(kind);
    await advanceTime(600);
    await pressButton("Pause");
    await advanceTime(limitSec);
    await pressButton("Resume");
    await advanceTime(limitSec - 601);
    await screen.findByText(/9:59$/);
    expect(app.recorder.isRecording).toBe(true);

    await advanceTime(1);

    expect(await waitUntilMemoryOpens(app)).toMatchObject({ kind });
    expect(screen.getByText(new RegExp(`the full ${limitText}`))).toBeOnTheScreen();
  });
});

it("stops natively at the limit while JavaScript timers do not run", async () => {
  const app = await startRecording();
  const startTime = Date.now();

  await advanceTime(7_200);

  expect(Date.now() - startTime).toBe(1_800_000);
  expect(await waitUntilMemoryOpens(app)).toMatchObject({ kind: "voice" });
});

it("shows an interruption and resumes on request", async () => {
  const { recorder } = await startRecording();

  recorder.pause();
  await screen.findByText(/A call or another app paused the recording/);
  await pressButton("Resume");

  expect(await screen.findByText("Recording")).toBeOnTheScreen();
  expect(recorder.isRecording).toBe(true);
});

it("shows that the system resumed after an interruption", async () => {
  const { recorder } = await startRecording();
  recorder.pause();
  await screen.findByText("Paused");

  recorder.record();

  expect(await screen.findByText("Recording")).toBeOnTheScreen();
});

it("pauses again when the system resumes a recorder that the user paused", async () => {
  const { recorder } = await startRecording();
  await pressButton("Pause");
  await screen.findByText("Paused");

  recorder.record();

  await waitFor(() => expect(recorder.isRecording).toBe(false));
  expect(screen.getByText("Paused")).toBeOnTheScreen();
});

it("warns when the microphone delivers no signal", async () => {
  const { recorder } = await startRecording();

  recorder.metering = -160;
  await advanceTime(5);

  expect(await screen.findByText(/No sound is coming through/)).toBeOnTheScreen();
});

it("saves when the system ends the recording", async () => {
  const app = await startRecording();

  await act(() => app.recorder.stop());

  expect(await waitUntilMemoryOpens(app)).toMatchObject({ durationSec: 20 });
  expect(screen.getByText(/The recording stopped/)).toBeOnTheScreen();
});

it("keeps recording when Discard is cancelled", async () => {
  const { recorder, navigation } = await startRecording();

  await pressButton("Discard");
  await pressButton("Keep recording");

  expect(recorder.isRecording).toBe(true);
  expect(navigation.getCurrentRoute()?.name).toBe("Recorder");
});

it("deletes the audio when Discard is confirmed", async () => {
  const app = await startRecording();

  await pressButton("Back");
  await screen.findByText("Discard this recording?");
  await fireEventAsync.press(screen.getAllByRole("button", { name: "Discard" }).at(-1)!);

  await waitFor(() => expect(app.navigation.getCurrentRoute()?.name).toBe("Home"));
  expect(await app.services.fileStore.getSizeBytes(RECORDER_PATH)).toBeNull();
  expect(await listMemories(app)).toEqual([]);
});

it("keeps the recording when the save fails, and saves it on Try again", async () => {
  const app = await startRecording();
  jest.spyOn(app.services.fileStore, "appendBytes").mockRejectedValueOnce(new Error("ENOSPC"));

  await pressButton("Stop");
  await pressButton("Try again");

  expect(await waitUntilMemoryOpens(app)).toMatchObject({ durationSec: 20 });
});

it("recovers a recording at the launch after a crash", async () => {
  const { keyValueStore } = (await startRecording()).services;
  const storedEntries = await keyValueStore.multiGet(await keyValueStore.getAllKeys());
  await screen.unmountAsync();
  const session = await createSession();
  await session.services.keyValueStore.multiSet(storedEntries as [string, string][]);
  await session.services.fileStore.appendBytes(RECORDER_PATH, AUDIO_BYTES.subarray(0, -1));

  await renderScreen(session, "Main");

  expect(await screen.findByText("Your unfinished recording has been saved.")).toBeOnTheScreen();
  expect(await listMemories(session)).toMatchObject([{ kind: "voice", durationSec: 20 }]);
});

it("explains a denied microphone and opens the settings", async () => {
  audioDevice.isMicrophoneAllowed = false;
  const session = await createSession();
  const openAppSettings = jest.spyOn(session.services, "openAppSettings");
  await renderScreen(session, "Recorder", { kind: "voice" });

  await pressButton("Open settings");

  expect(screen.getByText(/Allow the microphone/)).toBeOnTheScreen();
  expect(openAppSettings).toHaveBeenCalled();
});

it("starts when the user returns with the microphone allowed", async () => {
  audioDevice.isMicrophoneAllowed = false;
  await openRecorder();
  await screen.findByText("Open settings");

  audioDevice.isMicrophoneAllowed = true;
  await act(async () => jest.mocked(AppState.addEventListener).mock.lastCall![1]("active"));

  expect(await screen.findByText("Recording")).toBeOnTheScreen();
});

it("starts on Try again once the microphone is free", async () => {
  audioDevice.isMicrophoneBusy = true;
  await openRecorder();
  await screen.findByText("Couldn't start recording");

  audioDevice.isMicrophoneBusy = false;
  await pressButton("Try again");

  expect(await screen.findByText("Recording")).toBeOnTheScreen();
});

it("refuses a second recording and leaves the first running", async () => {
  const { navigation, recorder } = await startRecording();

  await act(async () => navigation.dispatch(StackActions.push("Recorder", { kind: "meeting" })));

  expect(await screen.findByText("Couldn't start recording")).toBeOnTheScreen();
  expect(recorder.isRecording).toBe(true);
});

if (Platform.OS === "android") {
  it("records with the screen awake when notifications are denied", async () => {
    audioDevice.areNotificationsAllowed = false;

    await startRecording();

    expect(screen.getByText(/Keep Tuckaway open/)).toBeOnTheScreen();
    expect(activateKeepAwakeAsync).toHaveBeenCalled();
  });
}
