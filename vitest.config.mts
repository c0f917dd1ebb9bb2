import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    // The default leaves one core idle, which halves the speed of a two-core machine.
    maxWorkers: "100%",
    projects: [
      {
        test: {
          name: "unit",
          include: ["{domain,src,functions/src,dev,benchmarks}/**/*.test.ts"],
          // Tests of OCR, speech and embeddings load the real models.
          testTimeout: 120_000,
          hookTimeout: 120_000,
        },
      },
      {
        test: {
          name: "emulator",
          include: ["tests/{rules,integration}/**/*.test.ts"],
          fileParallelism: false,
          testTimeout: 120_000,
          hookTimeout: 120_000,
          expect: { poll: { timeout: 90_000, interval: 100 } },
        },
      },
      { test: { name: "storage", include: ["tests/storage/**/*.test.ts"], testTimeout: 60_000 } },
    ],
  },
});
