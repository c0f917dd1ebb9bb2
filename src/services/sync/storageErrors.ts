import { UserFacingError } from "../../../domain/errors";

/** A rejection handler for a write to the device's storage. */
export function throwStorageWriteError(cause: unknown): never {
  throw new UserFacingError(
    "write to device storage failed",
    "Couldn't save to this device. Free up some space and try again.",
    { cause },
  );
}

/** Has no `cause`, because a JSON syntax error quotes the user's content. */
export function createUnreadableValueError(collectionName: string, id: string): UserFacingError {
  return new UserFacingError(
    `stored value is unreadable: collectionName=${collectionName} id=${id}`,
    "Something saved on this device can't be read. It has been left as it is.",
  );
}
