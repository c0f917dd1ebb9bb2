import * as indexedDb from "idb-keyval";

import type { AudioRecorder } from "../../../src/types/recordingServices";

const WRITE_INTERVAL_MS = 1_000;

/**
 * Records WebM with MediaRecorder. Like a phone's recorder, it appends to its file as it goes, here
 * in the preview FileStore's IndexedDB, so reloading the page exercises crash recovery.
 */
export async function openBrowserRecorder(): Promise<AudioRecorder> {
  const stream = await navigator.mediaDevices.getUserMedia({
    audio: { echoCancellation: false, noiseSuppression: false, autoGainControl: false },
  });
  const path = `Audio/recording-${crypto.randomUUID()}.webm`;
  const recorder = new MediaRecorder(stream, {
    mimeType: "audio/webm",
    audioBitsPerSecond: 32_000,
  });
  let lastWrite = Promise.resolve();
  recorder.addEventListener("dataavailable", ({ data }) => {
    lastWrite = indexedDb.update<Blob>(path, (blob) => new Blob(blob ? [blob, data] : [data]));
  });

  const audioContext = new AudioContext();
  const analyser = audioContext.createAnalyser();
  audioContext.createMediaStreamSource(stream).connect(analyser);

  let durationAtPauseMs = 0;
  let resumeTime = 0;
  const getDurationMs = (): number =>
    durationAtPauseMs + (recorder.state === "recording" ? Date.now() - resumeTime : 0);

  return {
    path,
    mime: "audio/webm",
    canRecordInBackground: true,
    record() {
      resumeTime = Date.now();
      if (recorder.state === "paused") recorder.resume();
      else recorder.start(WRITE_INTERVAL_MS);
    },
    pause() {
      durationAtPauseMs = getDurationMs();
      recorder.pause();
    },
    getStatus: () => ({
      isRecording: recorder.state === "recording",
      durationSec: getDurationMs() / 1000,
      levelDecibels: measurePeakDecibels(analyser),
    }),
    async close() {
      await stopRecorder(recorder);
      stream.getTracks().forEach((track) => track.stop());
      await Promise.all([lastWrite, audioContext.close()]);
    },
  };
}

async function stopRecorder(recorder: MediaRecorder): Promise<void> {
  if (recorder.state === "inactive") return;
  await new Promise((resolve) => {
    recorder.addEventListener("stop", resolve);
    recorder.stop();
  });
}

function measurePeakDecibels(analyser: AnalyserNode): number {
  const samples = new Float32Array(analyser.fftSize);
  analyser.getFloatTimeDomainData(samples);
  return 20 * Math.log10(Math.max(...samples.map(Math.abs), 1e-8));
}
