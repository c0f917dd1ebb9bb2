import {
  OTHER_DEVICE_MESSAGE,
  redemptionResponseSchema,
  type MagicLinkRequest,
  type RedemptionRequest,
} from "../../../domain/account";
import { UserFacingError } from "../../../domain/errors";
import type { AppServices } from "../../types/services";

type MagicLinkServices = Pick<AppServices, "authGateway" | "functionsClient" | "keyValueStore">;

const DEVICE_SECRET_KEY = "device/magicLinkSecret";

/** `generateUuid` must be cryptographically random; its first result becomes the device secret. */
export async function requestMagicLink(
  { functionsClient, keyValueStore }: MagicLinkServices,
  email: string,
  generateUuid: () => string,
): Promise<void> {
  const deviceSecret = (await keyValueStore.getItem(DEVICE_SECRET_KEY)) ?? generateUuid();
  await keyValueStore.setItem(DEVICE_SECRET_KEY, deviceSecret);
  const request: MagicLinkRequest = { email, deviceSecret };
  await functionsClient.callFunction("requestMagicLink", request);
}

/** A failure leaves the current user, if any, signed in. */
export async function signInWithMagicLink(
  { authGateway, functionsClient, keyValueStore }: MagicLinkServices,
  code: string,
): Promise<{ wasPasswordReplaced: boolean }> {
  const deviceSecret = await keyValueStore.getItem(DEVICE_SECRET_KEY);
  if (!deviceSecret) throw new UserFacingError("deviceSecret is not set", OTHER_DEVICE_MESSAGE);
  const request: RedemptionRequest = { code, deviceSecret };
  const { customToken, wasPasswordReplaced } = redemptionResponseSchema.parse(
    await functionsClient.callFunction("redeemMagicLink", request),
  );
  await authGateway.signInWithToken(customToken);
  return { wasPasswordReplaced };
}
