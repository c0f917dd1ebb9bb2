import { spawn } from "node:child_process";
import { once } from "node:events";

import { OFFLINE_ENVIRONMENT } from "./environment";

/** Runs a command on this terminal and returns its exit code. */
export async function runCommand(
  command: string,
  commandArguments: string[],
  environment: Record<string, string> = {},
): Promise<number> {
  const child = spawn(command, commandArguments, {
    stdio: "inherit",
    env: { ...OFFLINE_ENVIRONMENT, ...environment, ...process.env },
  });
  // Ctrl-C reaches the whole process group. Outlive the child, so that it can shut down cleanly.
  process.on("SIGINT", () => undefined);
  process.on("SIGTERM", () => child.kill("SIGTERM"));
  const [exitCode] = await once(child, "exit");
  return exitCode ?? 1;
}
