import firebaseConfig from "../firebase.dev.json";

/** The `demo-` prefix keeps the Firebase SDKs and CLI from contacting a real project. */
export const PROJECT_ID = "demo-tuckaway";
export const LOOPBACK_HOST = "127.0.0.1";

const { auth, firestore, functions, tasks, eventarc, hub, logging } = firebaseConfig.emulators;

export const BACKEND_PORTS = {
  auth: auth.port,
  firestore: firestore.port,
  firestoreWebsocket: firestore.websocketPort,
  functions: functions.port,
  tasks: tasks.port,
  eventarc: eventarc.port,
  hub: hub.port,
  logging: logging.port,
  objectStore: 9199,
  smtp: 1025,
  mailInbox: 1080,
};
export const METRO_PORT = 8081;
export const STATIC_PREVIEW_PORT = 8082;

export const OBJECT_STORE_URL = `http://${LOOPBACK_HOST}:${BACKEND_PORTS.objectStore}`;
export const MAIL_INBOX_URL = `http://${LOOPBACK_HOST}:${BACKEND_PORTS.mailInbox}`;

export function buildFunctionsBaseUrl(host: string): string {
  return `http://${host}:${BACKEND_PORTS.functions}/${PROJECT_ID}/us-central1`;
}
