import { onRequest } from "firebase-functions/https";

import type { FunctionServices } from "../services";
import { handleMediaRequest } from "./handleMediaRequest";

export function createMediaFunctions(services: FunctionServices): Record<string, unknown> {
  return {
    media: onRequest(
      {
        // Requests carry a bearer token and no cookies, so their origin grants nothing.
        cors: true,
        secrets: services.secretNames.objectStore,
        // The runtime buffers each body, of up to 32 MB, briefly holds it twice, and decodes a text
        // body to a string of up to twice that size.
        memory: "2GiB",
        cpu: 1,
        concurrency: 10,
        // Allows 25 MB at 400 kbit/s.
        timeoutSeconds: 540,
      },
      (request, response) => handleMediaRequest(services, request, response),
    ),
  };
}
