import { expect, it } from "vitest";

import { buildTextSection } from "../../../dev/fakes/buildTextSection";
import { buildMemoryText } from "../../../domain/memoryText";
import { formatMemoryMarkdown } from "./formatMemoryMarkdown";

it("writes front matter, media links and one heading for each page", () => {
  const memory = {
    id: "scan-1",
    kind: "scan",
    area: "home",
    createdAt: Date.UTC(2027, 0, 7),
    updatedAt: Date.UTC(2027, 0, 8),
    fileName: null,
    durationSec: null,
  };
  const sections = [0, 0, 1].map((pageIndex, index) =>
    buildTextSection({ text: `Section ${index}`, pageIndex }),
  );

  const markdown = formatMemoryMarkdown(
    { memory, memoryText: buildMemoryText(sections) },
    'Lease: "final"',
    ["../media/Lease #1.jpg"],
  );

  expect(markdown).toBe(`---
id: "scan-1"
title: "Lease: \\"final\\""
kind: "scan"
area: "home"
createdAt: "2027-01-07T00:00:00.000Z"
updatedAt: "2027-01-08T00:00:00.000Z"
---

# Lease: "final"

- [Original 1](<../media/Lease %231.jpg>)

## Page 1

Section 0

Section 1

## Page 2

Section 2
`);
});
