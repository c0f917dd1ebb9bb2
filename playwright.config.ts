import path from "node:path";

import { defineConfig } from "@playwright/test";
import which from "which";

import { LOOPBACK_HOST, STATIC_PREVIEW_PORT } from "./dev/addresses";

const baseURL = `http://${LOOPBACK_HOST}:${STATIC_PREVIEW_PORT}`;

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    ["chromium", "chromium-browser", "google-chrome"]
      .map((command) => which.sync(command, { nothrow: true }))
      .find(Boolean);
  if (!executablePath)
    throw new Error("Chromium is not on PATH. Install it, or set CHROMIUM_PATH.");
  return executablePath;
}

export default defineConfig({
  projects: [
    // Software rendering of animations took much of each test's time.
    { name: "e2e", testDir: "tests/e2e", use: { contextOptions: { reducedMotion: "reduce" } } },
    {
      name: "screenshots",
      testDir: "tests/screenshots",
      workers: 1,
      timeout: 480_000,
      use: { deviceScaleFactor: 1.5 },
    },
  ],
  outputDir: "build/playwright",
  reporter: "list",
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  webServer: { command: "tsx dev/backend/servePreview.mts", url: baseURL },
  use: {
    baseURL,
    viewport: { width: 393, height: 852 },
    locale: "en-GB",
    timezoneId: "Europe/London",
    actionTimeout: 30_000,
    permissions: ["camera", "microphone"],
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: findChromium(),
      args: [
        "--disable-gpu",
        "--disable-quic",
        `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK_HOST}`,
        "--use-fake-device-for-media-stream",
        `--use-file-for-fake-audio-capture=${path.resolve("tests/fixtures/voice-note.wav")}`,
        `--use-file-for-fake-video-capture=${path.resolve("tests/fixtures/camera.mjpeg")}`,
      ],
    },
  },
});
