import { Paths } from "expo-file-system";
import { expect, it, vi } from "vitest";

import { clearCacheDirectory } from "./clearCacheDirectory";

vi.mock("expo-file-system", () => ({ Paths: { cache: { list: vi.fn() } } }));

it("deletes all but the fonts, Sentry's queue and an entry that the system protects", () => {
  const retainedNames = ["Snapshots", "ExponentAsset-1a.ttf", "io.sentry"];
  const names = new Set([...retainedNames, "outgoing-share", "ImagePicker", "download-1"]);
  const buildEntry = (name: string) => ({
    name,
    delete() {
      if (name === "Snapshots") throw new Error("permission denied");
      names.delete(name);
    },
  });
  vi.mocked(Paths.cache.list).mockReturnValue([...names].map(buildEntry));

  clearCacheDirectory();

  expect([...names]).toEqual(retainedNames);
});
