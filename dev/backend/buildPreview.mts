// Exports the dev entry's browser preview to dev/build/, for end-to-end tests and screenshots.
import { copySqliteBuild } from "./copySqliteBuild";
import { runCommand } from "./runCommand";

await copySqliteBuild();
process.chdir("dev");
process.exit(
  await runCommand("expo", ["export", "--platform", "web", "--no-minify", "--output-dir", "build"]),
);
