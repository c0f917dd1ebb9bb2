import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";

import { countPageImages } from "../../../domain/describeMemory";
import { locateOffset } from "../../../domain/memoryText";
import { PageCarousel } from "../../components/memory/PageCarousel";
import { usePageImageUri } from "../../hooks/memory/useMediaUris";
import { findLineMarks } from "../../services/memory/highlightRanges";
import type { MemoryTarget } from "../../types/navigation";
import { PageImage } from "./PageImage";
import { TextReader, type ReaderProps } from "./TextReader";

export function PagedReader({
  content,
  cursor,
  target,
}: ReaderProps & { target: MemoryTarget }): ReactNode {
  const { memory, memoryText } = content;
  const { activeHighlight, highlights } = cursor;
  const navigation = useNavigation();

  // A page that the user turned to stays until the cursor moves to another highlight.
  const highlightPageIndex = locateOffset(memoryText, activeHighlight?.start ?? 0).pageIndex ?? 0;
  const [turnedPage, setTurnedPage] = useState({ activeHighlight, index: highlightPageIndex });
  const pageIndex =
    turnedPage.activeHighlight === activeHighlight ? turnedPage.index : highlightPageIndex;

  const hasImageFailed = usePageImageUri(memory, pageIndex).isError;
  const isMarkedOnImage =
    !hasImageFailed &&
    findLineMarks(memoryText, highlights, pageIndex).some(({ isActive }) => isActive);

  const media = (
    <PageCarousel
      pageCount={countPageImages(memory)}
      pageIndex={pageIndex}
      renderPage={(index) => (
        <PageImage content={content} highlights={highlights} pageIndex={index} />
      )}
      onChangePage={(index) => setTurnedPage({ activeHighlight, index })}
      onZoom={() => navigation.navigate("PageViewer", { ...target, pageIndex })}
    />
  );
  return (
    <TextReader
      content={content}
      cursor={cursor}
      page={{ index: pageIndex, media, isMarkedOnImage }}
    />
  );
}
