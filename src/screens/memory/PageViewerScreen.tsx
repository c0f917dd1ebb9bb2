import type { ReactNode } from "react";

import { countPageImages } from "../../../domain/describeMemory";
import { ScreenLayout } from "../../components/base/ScreenLayout";
import { PageGallery } from "../../components/memory/PageGallery";
import { useHighlights } from "../../hooks/memory/useHighlights";
import type { MemoryContent } from "../../types/memoryIndex";
import type { RootScreenProps } from "../../types/navigation";
import { MemoryLoader } from "./MemoryLoader";
import { PageImage } from "./PageImage";

export function PageViewerScreen(props: RootScreenProps<"PageViewer">): ReactNode {
  return (
    <ScreenLayout>
      <MemoryLoader memoryId={props.route.params.memoryId} onBack={props.navigation.goBack}>
        {(content) => <PageViewer {...props} content={content} />}
      </MemoryLoader>
    </ScreenLayout>
  );
}

function PageViewer({
  navigation,
  route,
  content,
}: RootScreenProps<"PageViewer"> & { content: MemoryContent }): ReactNode {
  const { highlights } = useHighlights(content.memoryText.text, route.params);
  return (
    <PageGallery
      pageCount={countPageImages(content.memory)}
      initialPageIndex={route.params.pageIndex}
      renderPage={(pageIndex) => (
        <PageImage content={content} highlights={highlights} pageIndex={pageIndex} isZoomable />
      )}
      onBack={navigation.goBack}
    />
  );
}
