import { httpsCallable } from "firebase/functions";
import { onTestFinished } from "vitest";

import {
  createEmulatorClient,
  signUpClient,
  type EmulatorClient,
} from "../../../dev/backend/emulatorClient";

export function closeAfterTest<Client extends EmulatorClient>(client: Client) {
  onTestFinished(() => client.close());
  return client;
}

export function createClient() {
  return closeAfterTest(createEmulatorClient());
}

export async function createAccount() {
  return closeAfterTest(await signUpClient());
}

export async function callFunction(name: string, data: unknown, client = createClient()) {
  return (await httpsCallable(client.functions, name)(data)).data;
}
