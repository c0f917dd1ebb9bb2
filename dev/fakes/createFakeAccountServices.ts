import type { AccountServices } from "../../src/types/accountServices";

export function createFakeAccountServices(): AccountServices {
  return {};
}
