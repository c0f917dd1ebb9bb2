import { randomUUID } from "node:crypto";

import { deleteApp, initializeApp } from "firebase/app";
import {
  createUserWithEmailAndPassword,
  getAuth,
  signInWithEmailAndPassword,
  type User,
} from "firebase/auth";
import { getFunctions } from "firebase/functions";

import { createFirestore } from "../../src/adapters/firebase/createFirestore";
import type { FirebaseClients } from "../../src/types/firebase";
import { LOOPBACK_HOST } from "../addresses";
import { connectEmulators, EMULATOR_FIREBASE_OPTIONS } from "../connectEmulators";

export type Credentials = { email: string; password: string };
export type EmulatorClient = FirebaseClients & { close(): Promise<void> };
export type SignedInClient = EmulatorClient & { user: User; credentials: Credentials };

/** One device's Firebase SDK, for Node: seeding, emulator tests and benchmarks. */
export function createEmulatorClient(): EmulatorClient {
  const app = initializeApp(EMULATOR_FIREBASE_OPTIONS, randomUUID());
  const clients = {
    auth: getAuth(app),
    firestore: createFirestore(app),
    functions: getFunctions(app),
  };
  connectEmulators(clients, LOOPBACK_HOST);
  return { ...clients, close: () => deleteApp(app) };
}

export function generateCredentials(): Credentials {
  return { email: `${randomUUID()}@tuckaway.test`, password: randomUUID() };
}

export async function signUpClient(credentials = generateCredentials()): Promise<SignedInClient> {
  const client = createEmulatorClient();
  const { user } = await createUserWithEmailAndPassword(
    client.auth,
    credentials.email,
    credentials.password,
  );
  return { ...client, user, credentials };
}

export async function signInClient(credentials: Credentials): Promise<SignedInClient> {
  const client = createEmulatorClient();
  const { user } = await signInWithEmailAndPassword(
    client.auth,
    credentials.email,
    credentials.password,
  );
  return { ...client, user, credentials };
}
