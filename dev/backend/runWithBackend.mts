// Usage: runWithBackend.mts [--lan] "SHELL COMMAND" [ARGUMENT...]
// Starts the emulators and stand-ins, runs the command, and stops everything when it ends.
import { writeFile } from "node:fs/promises";
import { networkInterfaces } from "node:os";

import { mapValues } from "es-toolkit";
import { context } from "esbuild";
import { quote } from "shell-quote";

import firebaseConfig from "../../firebase.dev.json";
import { BACKEND_PORTS, buildFunctionsBaseUrl, LOOPBACK_HOST, PROJECT_ID } from "../addresses";
import { requireCommands, requireFreePorts } from "./checkPrerequisites";
import { startMailInbox } from "./mailInbox";
import { startObjectStoreServer } from "./objectStoreServer";
import { runCommand } from "./runCommand";

async function buildAndWatchFunctions(): Promise<void> {
  const buildContext = await context({
    entryPoints: ["dev/functions/index.ts"],
    outfile: "dev/functions/lib/index.js",
    bundle: true,
    platform: "node",
    packages: "external",
  });
  await buildContext.rebuild();
  await buildContext.watch();
}

/** Opens the three emulators that the app calls to the network. Returns the config's path. */
async function writeLanConfig(): Promise<string> {
  const configPath = "firebase.lan.json";
  const { auth, firestore, functions } = firebaseConfig.emulators;
  const lanEmulators = mapValues({ auth, firestore, functions }, (emulator) => ({
    ...emulator,
    host: "0.0.0.0",
  }));
  const emulators = { ...firebaseConfig.emulators, ...lanEmulators };
  await writeFile(configPath, JSON.stringify({ ...firebaseConfig, emulators }));
  return configPath;
}

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  return (
    addresses.find(({ family, internal }) => family === "IPv4" && !internal)?.address ??
    LOOPBACK_HOST
  );
}

const isLan = process.argv[2] === "--lan";
const [command, ...commandArguments] = process.argv.slice(isLan ? 3 : 2);

requireCommands();
await requireFreePorts(BACKEND_PORTS);
await Promise.all([buildAndWatchFunctions(), startObjectStoreServer(), startMailInbox()]);

const configPath = isLan ? await writeLanConfig() : "firebase.dev.json";
const publicHost = isLan ? findLanAddress() : LOOPBACK_HOST;
const exitCode = await runCommand(
  "firebase",
  [
    "emulators:exec",
    `--config=${configPath}`,
    `--project=${PROJECT_ID}`,
    "--only=auth,firestore,functions",
    `--log-verbosity=${process.env.EMULATOR_LOG_VERBOSITY ?? "QUIET"}`,
    `${command} ${quote(commandArguments)}`,
  ],
  {
    PUBLIC_FUNCTIONS_URL: buildFunctionsBaseUrl(publicHost),
    // Each parallel trigger is a process; the default of 50 starves a small machine.
    FUNCTIONS_EMULATOR_PARALLEL: "4",
    FUNCTIONS_DISCOVERY_TIMEOUT: "120",
  },
);
process.exit(exitCode);
