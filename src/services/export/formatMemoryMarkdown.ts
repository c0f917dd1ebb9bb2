import { formatLocation } from "../../../domain/format";
import type { MemoryText } from "../../../domain/memoryText";
import type { MemoryContent } from "../../types/memoryIndex";

/** YAML front matter, the title, links to `mediaPaths` and then the text, unchanged. */
export function formatMemoryMarkdown(
  { memory, memoryText }: MemoryContent,
  title: string,
  mediaPaths: string[],
): string {
  const metadata = {
    id: memory.id,
    title,
    kind: memory.kind,
    area: memory.area,
    createdAt: new Date(memory.createdAt),
    updatedAt: new Date(memory.updatedAt),
    fileName: memory.fileName,
    durationSec: memory.durationSec,
  };
  // A JSON value is also a YAML value.
  const metadataLines = Object.entries(metadata)
    .filter(([, value]) => value !== null)
    .map(([key, value]) => `${key}: ${JSON.stringify(value)}`);
  const blocks = [
    ["---", ...metadataLines, "---"].join("\n"),
    `# ${title.replace(/\s+/g, " ")}`,
    mediaPaths.map(formatMediaLink).join("\n"),
    ...formatSections(memoryText),
  ];
  return `${blocks.filter(Boolean).join("\n\n")}\n`;
}

function formatMediaLink(path: string, index: number): string {
  return `- [Original ${index + 1}](<${path.replace(/[%#&]/g, encodeURIComponent)}>)`;
}

/** Puts a heading before each new page or time. */
function formatSections({ sections }: MemoryText): string[] {
  const locations = sections.map(formatLocation);
  return sections.flatMap(({ text }, index) => {
    const location = locations[index];
    return location && location !== locations[index - 1] ? [`## ${location}`, text] : [text];
  });
}
