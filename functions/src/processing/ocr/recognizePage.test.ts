import { meanBy } from "es-toolkit";
import sharp from "sharp";
import { describe, expect, it } from "vitest";

import { renderPage, stackLines } from "../../../../tests/support/renderPage";
import { recognizePage } from "./recognizePage";

const NOTICE_LINES = ["Dentist on Friday at 14:30", "Bring the referral letter"];
const NOTICE_TEXT = NOTICE_LINES.join("\n");
const noticeImage = renderPage(stackLines(NOTICE_LINES));

const receiptImage = renderPage([
  ...stackLines(["Flat white", "Croissant", "Parking", "Deposit"]),
  ...stackLines(["£3.40", "€2,75", "$12.00", "£1,250.00"], { x: 420 }),
]);
const RECEIPT_TEXT = "Flat white £3.40\nCroissant €2,75\nParking $12.00\nDeposit £1,250.00";

function rotateImage(image: Buffer, degrees: number) {
  return sharp(image).rotate(degrees, { background: "#654" }).jpeg().toBuffer();
}

function createBlankImage(width: number, height: number) {
  return sharp({ create: { width, height, channels: 3, background: "white" } })
    .png({ compressionLevel: 1 })
    .toBuffer();
}

function computeQuadCenter(quad: [number, number][] = []) {
  return { x: meanBy(quad, ([x]) => x), y: meanBy(quad, ([, y]) => y) };
}

describe("recognizePage", () => {
  it("gives each line a span with its text, position and confidence", async () => {
    const { text, spans, isUnclear } = await recognizePage(noticeImage);

    expect(spans.map(({ start, end }) => text.slice(start, end))).toEqual(NOTICE_LINES);
    expect(computeQuadCenter(spans[0]?.quad).y).toBeCloseTo(80 / 300, 1);
    expect(spans[0]?.confidence).toBeGreaterThan(0.8);
    expect(isUnclear).toBe(false);
  });

  it("keeps each label with its £, € or $ amount on a skewed receipt", async () => {
    const { text } = await recognizePage(await rotateImage(receiptImage, 9));

    expect(text).toBe(RECEIPT_TEXT);
  });

  it("reads light text on a dark background", async () => {
    const image = await sharp(receiptImage).negate({ alpha: false }).toBuffer();

    expect((await recognizePage(image)).text).toBe(RECEIPT_TEXT);
  });

  it("reads a line that runs into a shadow", async () => {
    const shadow = `<svg width="600" height="300"><filter id="f"><feGaussianBlur stdDeviation="15"/></filter><rect x="220" y="-50" width="500" height="400" opacity="0.6" filter="url(#f)"/></svg>`;
    const image = await sharp(noticeImage)
      .composite([{ input: Buffer.from(shadow) }])
      .toBuffer();

    expect((await recognizePage(image)).text).toBe(NOTICE_TEXT);
  });

  it("reads the accents of names from several languages", async () => {
    const names = ["Dr. Müller", "Señora Gómez", "François Lefèvre", "Björn Schröder", "São Paulo"];

    expect((await recognizePage(renderPage(stackLines(names)))).text).toBe(names.join("\n"));
  });

  it.each([
    [
      "German",
      [
        "Die Gebühr für die Bücherei",
        "beträgt fünf Euro und ist im März fällig.",
        "Mit freundlichen Grüßen",
      ],
    ],
    [
      "Spanish",
      [
        "La reunión del niño será el próximo",
        "miércoles por la mañana.",
        "¿Cuándo es el cumpleaños?",
      ],
    ],
  ])("reads the accents of a page in %s", async (_language, lines) => {
    const { text } = await recognizePage(renderPage(stackLines(lines)));

    expect(text.replaceAll("\n", " ")).toBe(lines.join(" "));
  });

  it.each([90, 180, 270, 140])("reads a page that is rotated by %i degrees", async (degrees) => {
    expect((await recognizePage(await rotateImage(noticeImage, degrees))).text).toBe(NOTICE_TEXT);
  });

  it("positions quads on the image as displayed when its text is upside down", async () => {
    const { spans } = await recognizePage(await rotateImage(noticeImage, 180));

    const center = computeQuadCenter(spans[0]?.quad);
    expect(center.y).toBeCloseTo(1 - 80 / 300, 1);
    expect(center.x).toBeGreaterThan(0.5);
  });

  it("positions quads after applying the EXIF orientation", async () => {
    const sidewaysImage = await rotateImage(noticeImage, 270);
    const image = await sharp(sidewaysImage).withMetadata({ orientation: 6 }).toBuffer();

    const { spans } = await recognizePage(image);

    expect(computeQuadCenter(spans[0]?.quad).y).toBeCloseTo(80 / 300, 1);
  });

  it("reads a full page of two columns in order, with its numbers", async () => {
    const leftParagraph = [
      "The coach leaves from the school gate",
      "and the fare of £40 is due next week",
    ];
    const rightParagraph = [
      "Children should bring a packed lunch",
      "because I doubt that a shop is open",
    ];
    const [left, right] = [leftParagraph, rightParagraph].map((lines) =>
      Array(10).fill(lines).flat(),
    );
    const image = renderPage([...stackLines(left!), ...stackLines(right!, { x: 620 })], {
      width: 1160,
      height: 1000,
    });

    expect((await recognizePage(image)).text).toBe(`${left!.join(" ")}\n\n${right!.join(" ")}`);
  });

  it("finds small text in a large photo", async () => {
    const image = await sharp(noticeImage)
      .resize(300)
      .extend({ top: 1200, bottom: 1200, left: 800, right: 800, background: "#654" })
      .jpeg()
      .toBuffer();

    expect((await recognizePage(image)).text).toBe(NOTICE_TEXT);
  });

  it("returns no text and no warning for a picture without text", async () => {
    const landscape = `<svg width="400" height="300"><rect width="400" height="300" fill="skyblue"/><circle cx="310" cy="70" r="35" fill="gold"/><path d="M0 300 130 110 230 230 300 170 400 300" fill="green"/></svg>`;
    const image = await sharp(Buffer.from(landscape)).jpeg().toBuffer();

    expect(await recognizePage(image)).toEqual({ text: "", spans: [], isUnclear: false });
  });

  it("drops lines that it cannot read and marks the page as unclear", async () => {
    const mirroredLines = await sharp(
      renderPage(
        stackLines(
          [
            "Please pay the balance by the end",
            "of next week and keep the receipt",
            "for any refund or exchange",
          ],
          { y: 30 },
        ),
        { height: 160 },
      ),
    )
      .flop()
      .blur(2)
      .toBuffer();
    const image = await sharp(renderPage(stackLines(["Garage invoice"])))
      .composite([{ input: mirroredLines, gravity: "south" }])
      .toBuffer();

    expect(await recognizePage(image)).toMatchObject({ text: "Garage invoice", isUnclear: true });
  });

  it("keeps concurrent calls apart, including one that fails", async () => {
    const results = await Promise.allSettled(
      [noticeImage, new Uint8Array(), receiptImage].map(recognizePage),
    );

    expect(results).toMatchObject([
      { value: { text: NOTICE_TEXT } },
      { status: "rejected" },
      { value: { text: RECEIPT_TEXT } },
    ]);
  });

  it.each([
    [1, 1],
    [20_000, 2],
  ])("accepts an image of %i by %i pixels", async (width, height) => {
    const image = await createBlankImage(width, height);

    expect((await recognizePage(image)).text).toBe("");
  });

  it.each([
    ["bytes that are not an image", Buffer.from("plain text")],
    ["a vector image", Buffer.from(`<svg width="10" height="10"></svg>`)],
    ["a truncated image", noticeImage.subarray(0, 200)],
  ])("refuses %s", async (_description, image) => {
    await expect(recognizePage(image)).rejects.toMatchObject({
      userMessage: expect.stringContaining("damaged"),
    });
  });

  it("refuses an image over MAX_IMAGE_PIXEL_COUNT, naming its size", async () => {
    const image = await createBlankImage(10_000, 6_000);

    await expect(recognizePage(image)).rejects.toMatchObject({
      userMessage: expect.stringContaining("60 megapixels"),
    });
  });
});
