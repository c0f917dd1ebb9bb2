import { getInitialURL } from "expo-linking";
import { getResolvedSharedPayloadsAsync, getSharedPayloads } from "expo-sharing";
import { beforeEach, describe, expect, it, vi } from "vitest";

import { createShareInbox } from "./shareInbox";

vi.mock("expo-linking", () => ({
  addEventListener: vi.fn(),
  getInitialURL: vi.fn(async () => null),
}));
vi.mock("expo-sharing", () => ({
  clearSharedPayloads: vi.fn(),
  getResolvedSharedPayloadsAsync: vi.fn(),
  getSharedPayloads: vi.fn(() => []),
}));

beforeEach(() => void vi.resetAllMocks());

describe("createShareInbox", () => {
  it("returns null when nothing was shared", async () => {
    expect(await createShareInbox().readShare()).toBeNull();
  });

  it("returns a web address as text without resolving it", async () => {
    vi.mocked(getSharedPayloads).mockReturnValue([
      { shareType: "text", value: "Term dates" },
      { shareType: "url", value: "https://school.test/dates" },
    ]);

    const share = await createShareInbox().readShare();

    expect(share).toEqual({ text: "Term dates\nhttps://school.test/dates", files: [] });
    expect(getResolvedSharedPayloadsAsync).not.toHaveBeenCalled();
  });

  it("takes the file name from an iOS file URL", async () => {
    const uri = "file:///group/expo-sharing/1/Caf%C3%A9%20menu.pdf";
    vi.mocked(getSharedPayloads).mockReturnValue([
      { shareType: "file", value: uri, mimeType: "application/pdf" },
    ]);

    const share = await createShareInbox().readShare();

    expect(share?.files).toEqual([{ uri, name: "Café menu.pdf", mime: "application/pdf" }]);
  });

  it("returns the cached copy of an Android content URI", async () => {
    const payload = { shareType: "image", value: "content://media/1" } as const;
    vi.mocked(getSharedPayloads).mockReturnValue([payload]);
    vi.mocked(getResolvedSharedPayloadsAsync).mockResolvedValue([
      {
        ...payload,
        contentUri: "file:/cache/a.png",
        contentType: "image",
        contentMimeType: "image/png",
        contentSize: null,
        originalName: "a.png",
      },
    ]);

    const share = await createShareInbox().readShare();

    expect(share?.files).toEqual([{ uri: "file:/cache/a.png", name: "a.png", mime: "image/png" }]);
  });

  it("returns an empty share, once, when the share URL arrives without payloads", async () => {
    vi.mocked(getInitialURL).mockResolvedValue("tuckaway://expo-sharing");
    const shareInbox = createShareInbox();
    await new Promise<void>((resolve) => shareInbox.subscribe(resolve));

    expect(await shareInbox.readShare()).toEqual({ text: "", files: [] });
    shareInbox.clearShare();
    expect(await shareInbox.readShare()).toBeNull();
  });
});
