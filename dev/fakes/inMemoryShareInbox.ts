import { createEmitter } from "../../src/services/createEmitter";
import type { IncomingShare, ShareInbox } from "../../src/types/captureServices";

export type InMemoryShareInbox = ShareInbox & { deliverShare(share: IncomingShare): void };

export function createInMemoryShareInbox(): InMemoryShareInbox {
  const emitter = createEmitter();
  let pendingShare: IncomingShare | null = null;
  return {
    readShare: async () => pendingShare,
    clearShare() {
      pendingShare = null;
    },
    subscribe: emitter.subscribe,
    deliverShare(share) {
      pendingShare = share;
      emitter.emit();
    },
  };
}
