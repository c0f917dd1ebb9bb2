import type { PDFPageProxy } from "pdfjs-dist";

import type { TextRun } from "./pdfLines";

// A value has a box but no baseline. It is centred in a one-line box and at the top of a taller one.
const VALUE_FONT_SIZE = 11;
const MAX_SINGLE_LINE_BOX_HEIGHT = 24;

/** The fields used of what `getAnnotations` returns, which pdf.js leaves untyped. */
type Annotation = {
  subtype: string;
  rect: [left: number, bottom: number, right: number, top: number];
  contentsObj: { str: string };
  hidden?: boolean;
  fieldValue?: string | string[] | null;
  options?: { exportValue: string; displayValue: string }[];
  checkBox?: boolean;
  exportValue?: string;
  radioButton?: boolean;
  buttonValue?: string | null;
};

/** Returns what was entered in the page's form fields or typed onto it with a markup tool. */
export async function readPdfFormValues(page: PDFPageProxy): Promise<TextRun[]> {
  const annotations: Annotation[] = await page.getAnnotations();
  return annotations.flatMap((annotation) => {
    const text = annotation.hidden ? "" : formatValue(annotation).trim();
    if (text === "") return [];
    const [left, bottom, right, top] = annotation.rect;
    const centerY = top - Math.min(top - bottom, MAX_SINGLE_LINE_BOX_HEIGHT) / 2;
    const y = centerY - VALUE_FONT_SIZE / 3;
    return { text, x: left, y, angle: 0, width: right - left, height: VALUE_FONT_SIZE };
  });
}

function formatValue(annotation: Annotation): string {
  const { fieldValue, options } = annotation;
  if (annotation.subtype === "FreeText") return annotation.contentsObj.str;
  if (annotation.checkBox || annotation.radioButton) {
    const selectedValue = annotation.checkBox ? annotation.exportValue : annotation.buttonValue;
    return fieldValue && fieldValue === selectedValue ? "☑" : "☐";
  }
  return [fieldValue ?? []]
    .flat()
    .map((value) => options?.find((option) => option.exportValue === value)?.displayValue ?? value)
    .join(", ");
}
