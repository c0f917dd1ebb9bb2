// Each emulated function runs in its own process, so they share the in-memory store over loopback.
// A request's path is the method name, and its body is the V8-serialised argument list.
import { once } from "node:events";
import { createServer, type Server } from "node:http";
import { buffer } from "node:stream/consumers";
import { deserialize, serialize } from "node:v8";

import { BACKEND_PORTS, LOOPBACK_HOST, OBJECT_STORE_URL } from "../addresses";
import { createInMemoryObjectStore, type InMemoryObjectStore } from "../fakes/inMemoryObjectStore";

type MethodName = keyof InMemoryObjectStore;

export async function startObjectStoreServer(): Promise<Server> {
  const store = createInMemoryObjectStore();
  const server = createServer(async (request, response) => {
    try {
      const method = store[request.url?.slice(1) as MethodName];
      const result: unknown = await Reflect.apply(
        method,
        store,
        deserialize(await buffer(request)),
      );
      response.end(serialize(result));
    } catch (error) {
      response.writeHead(500).end(String(error));
    }
  });
  await once(server.listen(BACKEND_PORTS.objectStore, LOOPBACK_HOST), "listening");
  return server;
}

export function connectObjectStore(): InMemoryObjectStore {
  return {
    setBehavior: (userId, behavior) => callMethod("setBehavior", userId, behavior),
    putObject: (key, object) => callMethod("putObject", key, object),
    getObject: (key) => callMethod("getObject", key),
    listKeys: (prefix) => callMethod("listKeys", prefix),
    deleteObjects: (keys) => callMethod("deleteObjects", keys),
  };
}

async function callMethod<Result>(
  methodName: MethodName,
  ...parameters: unknown[]
): Promise<Result> {
  const response = await fetch(`${OBJECT_STORE_URL}/${methodName}`, {
    method: "POST",
    // Model inference blocks the caller's event loop past the server's keep-alive timeout.
    headers: { connection: "close" },
    body: serialize(parameters),
  });
  if (!response.ok) throw new Error(await response.text());
  return deserialize(new Uint8Array(await response.arrayBuffer()));
}
