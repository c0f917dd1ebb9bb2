// Fails if a bundle from `npm run build:phones` contains a module from outside the app's source.
import { readdir, readFile } from "node:fs/promises";
import path from "node:path";

const FORBIDDEN_SOURCE_PATTERN = /^\/?(dev|tests|benchmarks|functions)\//;

for (const platform of ["ios", "android"]) {
  const bundleDirectory = `build/phones/_expo/static/js/${platform}`;
  const mapName = (await readdir(bundleDirectory)).find((name) => name.endsWith(".map")) ?? "";
  const { sources }: { sources: string[] } = JSON.parse(
    await readFile(path.join(bundleDirectory, mapName), "utf8"),
  );
  if (!sources.includes("/App.tsx")) {
    throw new Error(
      `source map of platform=${platform} does not list /App.tsx; its path format has changed`,
    );
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`bundle of platform=${platform} contains ${forbiddenSources.join(", ")}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/ or tests/`);
}
