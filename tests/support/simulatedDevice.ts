import { AsyncLocalStorage } from "node:async_hooks";
import { setImmediate } from "node:timers/promises";

import { mapValues } from "es-toolkit";
import { onTestFinished } from "vitest";

import { createFakeLibraryServices } from "../../dev/fakes/createFakeLibraryServices";
import { NetworkError } from "../../domain/errors";
import { openLibrary } from "../../src/services/library/openLibrary";
import { USER_ID } from "./libraryDevice";

// A kill before a read leaves the same state as a kill before the next write.
const READ_METHOD_PATTERN = /^(get|list|read|multiGet)/;

const currentDevice = new AsyncLocalStorage<{ clockSkewMs: number }>();
let startedCallCount = 0;
let activeCallCount = 0;

/** Makes `Date.now` return `clock.trueTime` plus the skew of the device whose code is running. */
export function installSimulatedClock() {
  const clock = { trueTime: Date.UTC(2027, 0, 1) };
  const getSystemTime = Date.now;
  // A spy would record each of the many calls.
  Date.now = () => clock.trueTime + (currentDevice.getStore()?.clockSkewMs ?? 0);
  onTestFinished(() => {
    Date.now = getSystemTime;
  });
  return clock;
}

/** Resolves when no simulated device is using its storage or the network. */
export async function waitUntilIdle() {
  let previousCallCount;
  do {
    previousCallCount = startedCallCount;
    await setImmediate();
  } while (activeCallCount > 0 || startedCallCount !== previousCallCount);
}

/** One run of the app. Once it is killed, none of its calls starts or returns. */
function createAppProcess() {
  let reportKill;
  const appProcess = {
    remainingCallCount: Infinity,
    isKilled: false,
    killed: new Promise((resolve) => (reportKill = resolve)),
    database: null,
    kill() {
      appProcess.isKilled = true;
      reportKill();
    },
    guardService: (service) => mapValues(service, guardCall),
  };

  function guardCall(call, methodName) {
    return async (...parameters) => {
      if (!READ_METHOD_PATTERN.test(methodName)) appProcess.remainingCallCount -= 1;
      if (appProcess.remainingCallCount < 0) appProcess.kill();
      if (appProcess.isKilled) return new Promise(() => {});
      startedCallCount += 1;
      activeCallCount += 1;
      const result = call(...parameters);
      await Promise.allSettled([result]);
      activeCallCount -= 1;
      return appProcess.isKilled ? new Promise(() => {}) : result;
    };
  }

  return appProcess;
}

function guardServices(device, appProcess) {
  const { services } = device;
  const keyValueStore = appProcess.guardService(services.keyValueStore);
  const remoteCalls = appProcess.guardService({
    getClockOffsetMs: async () => -device.clockSkewMs,
    async runTransaction(address, computeOutcome) {
      const result = await services.remoteDatabase.runTransaction(address, computeOutcome);
      if (device.losesResponses) throw new NetworkError("response lost");
      return result;
    },
  });
  return {
    ...services,
    fileStore: appProcess.guardService(services.fileStore),
    mediaStore: appProcess.guardService(services.mediaStore),
    // A batch is not atomic on iOS.
    keyValueStore: {
      ...keyValueStore,
      async multiSet(entries) {
        for (const [key, value] of entries) await keyValueStore.setItem(key, value);
      },
    },
    sqlDatabaseProvider: appProcess.guardService({
      ...services.sqlDatabaseProvider,
      async openDatabase(name) {
        const database = await services.sqlDatabaseProvider.openDatabase(name);
        appProcess.database = database;
        return appProcess.guardService(database);
      },
    }),
    remoteDatabase: {
      ...remoteCalls,
      subscribeToPage: (query, observer) =>
        services.remoteDatabase.subscribeToPage(query, {
          ...observer,
          onUpdate: (update) =>
            currentDevice.run(device, () => {
              if (appProcess.isKilled) return;
              if (device.losesResponses) observer.onError(new NetworkError("response lost"));
              else observer.onUpdate(update);
            }),
        }),
    },
  };
}

/** A device with its own clock, whose app can be killed before any write or network request. */
export async function launchSimulatedDevice(backend) {
  let appProcess = createAppProcess();
  const device = {
    services: createFakeLibraryServices(backend),
    library: null,
    clockSkewMs: 0,
    /** Requests still reach the server. */
    losesResponses: false,
    killCount: 0,

    killAfterCalls(callCount) {
      appProcess.remainingCallCount = callCount;
    },
    async relaunch() {
      appProcess.kill();
      // SQLite discards the open transaction of a killed process. SAVEPOINT ensures that one is open.
      await appProcess.database?.executeScript("SAVEPOINT kill; ROLLBACK");
      appProcess = createAppProcess();
      const services = guardServices(device, appProcess);
      device.library = await currentDevice.run(device, () => openLibrary(services, USER_ID));
    },
    /** Runs a user's action. If the app is killed first, relaunches it and repeats the action. */
    async runAction(action) {
      const result = await Promise.race([
        currentDevice.run(device, () => action(device.library)),
        appProcess.killed,
      ]);
      if (!appProcess.isKilled) return result;
      device.killCount += 1;
      await device.relaunch();
      return device.runAction(action);
    },
    setOnline: (isOnline) =>
      device.runAction(() => device.services.networkMonitor.setOnline(isOnline)),
    async removeFaults() {
      device.losesResponses = false;
      device.killAfterCalls(Infinity);
      await device.setOnline(true);
    },
  };
  await device.relaunch();
  return device;
}
