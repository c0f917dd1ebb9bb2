import { once } from "node:events";
import { createServer } from "node:net";

import which from "which";

import { LOOPBACK_HOST } from "../addresses";

const REQUIRED_COMMANDS = {
  java: "Java is not on PATH. Install a JDK, version 17 or later; the Firestore emulator needs it.",
  firebase: "The Firebase CLI is not on PATH. Install it with: npm install -g firebase-tools@14",
};

export function requireCommands(): void {
  for (const [command, message] of Object.entries(REQUIRED_COMMANDS)) {
    if (!which.sync(command, { nothrow: true })) exitWithMessage(message);
  }
}

export async function requireFreePorts(ports: Record<string, number>): Promise<void> {
  for (const [serviceName, port] of Object.entries(ports)) {
    const server = createServer().listen(port, LOOPBACK_HOST);
    await once(server, "listening").catch(() =>
      exitWithMessage(`Port ${port} (${serviceName}) is in use. Stop the process that holds it.`),
    );
    await once(server.close(), "close");
  }
}

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}
