import { describe, expect, it } from "vitest";

import { buildAppLinkUrl, buildLandingPageUrl, emailSchema, parseMagicLinkCode } from "./account";

const CODE = "0123456789abcdef".repeat(4);

describe("parseMagicLinkCode", () => {
  it.each([buildAppLinkUrl(CODE), ` <${buildLandingPageUrl("https://tuckaway.test", CODE)}>\n`])(
    "finds the code in %j",
    (url) => expect(parseMagicLinkCode(url)).toBe(CODE),
  );

  it.each([
    "tuckaway://expo-sharing",
    buildAppLinkUrl(CODE.slice(1)),
    buildAppLinkUrl(`${CODE}0`),
    CODE,
  ])("returns null for %j", (url) => expect(parseMagicLinkCode(url)).toBeNull());
});

describe("emailSchema", () => {
  it("trims and lower-cases the address", () => {
    expect(emailSchema.parse(" Ada.O'Neil+home@Tuckaway.test ")).toBe(
      "ada.o'neil+home@tuckaway.test",
    );
  });
});
