import type { ReactNode } from "react";

import { getUserMessage } from "../../../domain/errors";
import { ActionButton } from "../../components/base/ActionButton";
import { EmptyState } from "../../components/base/EmptyState";
import { LoadingState } from "../../components/base/LoadingState";
import { MarkedImage } from "../../components/memory/MarkedImage";
import { usePageImageUri } from "../../hooks/memory/useMediaUris";
import { findFocusRegion, findLineMarks } from "../../services/memory/highlightRanges";
import type { Highlight } from "../../types/highlight";
import type { MemoryContent } from "../../types/memoryIndex";

type PageImageProps = {
  content: MemoryContent;
  highlights: Highlight[];
  pageIndex: number;
  isZoomable?: boolean;
};

export function PageImage({
  content,
  highlights,
  pageIndex,
  isZoomable = false,
}: PageImageProps): ReactNode {
  const { data: uri, error, refetch } = usePageImageUri(content.memory, pageIndex);
  if (error) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="Not on this device yet"
        message={getUserMessage(error, "The page couldn't be downloaded.")}
      >
        <ActionButton variant="text" label="Try again" onPress={() => void refetch()} />
      </EmptyState>
    );
  }
  if (!uri) return <LoadingState message="Opening the page" />;
  const marks = findLineMarks(content.memoryText, highlights, pageIndex);
  return (
    <MarkedImage
      key={uri}
      uri={uri}
      label={`Page ${pageIndex + 1}`}
      marks={marks}
      focusRegion={isZoomable ? null : findFocusRegion(content.memoryText, marks, pageIndex)}
      isZoomable={isZoomable}
    />
  );
}
