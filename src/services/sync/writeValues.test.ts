import { expect, it } from "vitest";

import { createFakeLibraryServices } from "../../../dev/fakes/createFakeLibraryServices";
import { openDevice } from "../../../tests/support/libraryDevice";
import { createSimulatedIosStorage } from "../../../tests/support/simulatedIosStorage";

const LONG_TEXT = "a".repeat(2_000);

async function openOfflineIosDevice() {
  const storage = createSimulatedIosStorage();
  const services = { ...createFakeLibraryServices(), keyValueStore: storage };
  services.networkMonitor.setOnline(false);
  const device = await openDevice(services);

  async function saveWithFullDisk(save, destinations = ["manifest", "file"]) {
    storage.isDiskFull = (key, destination) =>
      key.includes("records") && destinations.includes(destination);
    await expect(save()).rejects.toThrow();
    storage.isDiskFull = () => false;
  }

  async function relaunchApp() {
    await device.library.close();
    storage.discardMemory();
    await device.restart();
  }
  return { device, storage, saveWithFullDisk, relaunchApp };
}

it("keeps an unsent record when a write that shortens it fails", async () => {
  const { device, saveWithFullDisk, relaunchApp } = await openOfflineIosDevice();
  const id = await device.createTask();
  await device.library.tasks.updateRecord(id, { note: LONG_TEXT });

  await saveWithFullDisk(() => device.library.tasks.updateRecord(id, { note: "Short" }));
  await relaunchApp();

  expect(await device.library.tasks.getRecord(id)).toMatchObject({ note: LONG_TEXT });
});

it("stores an edit that is repeated after its write failed", async () => {
  const { device, saveWithFullDisk, relaunchApp } = await openOfflineIosDevice();
  const id = await device.createTask({ note: LONG_TEXT });
  const saveEdit = () => device.library.tasks.updateRecord(id, { title: "Edited" });
  await saveWithFullDisk(saveEdit);

  await saveEdit();
  await relaunchApp();

  expect(await device.library.tasks.getRecord(id)).toMatchObject({ title: "Edited" });
});

it("stores a new note that is saved again after the manifest write failed", async () => {
  const { device, saveWithFullDisk, relaunchApp } = await openOfflineIosDevice();
  const saveNote = () => device.createNote("Passport", "note");
  await saveWithFullDisk(saveNote, ["manifest"]);

  await saveNote();
  await relaunchApp();

  expect(await device.getText("note")).toBe("Passport");
});

it("rewrites the manifest once for a note that is saved, processed and edited", async () => {
  const { device, storage } = await openOfflineIosDevice();
  device.setOnline(true);
  async function saveAndEditNote() {
    const id = await device.createNote();
    await device.remoteDatabase.completeProcessing(id);
    await device.waitForSummary(id, { status: "ready" });
    await device.editMemory(id, { area: "home" });
    await device.waitUntilPushed();
  }
  await saveAndEditNote();
  storage.manifestWriteCount = 0;

  await saveAndEditNote();

  expect(storage.manifestWriteCount).toBe(1);
});
