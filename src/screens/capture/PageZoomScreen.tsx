import type { ReactNode } from "react";

import { ScreenLayout } from "../../components/base/ScreenLayout";
import { PageGallery } from "../../components/memory/PageGallery";
import { useCaptureDraft } from "../../hooks/capture/useCaptureDrafts";
import type { RootScreenProps } from "../../types/navigation";
import { DraftPageImage } from "./DraftPageImage";

/** Lets the user check that a page is sharp while it can still be retaken. */
export function PageZoomScreen({ navigation, route }: RootScreenProps<"PageZoom">): ReactNode {
  const { draftId, pageIndex } = route.params;
  const { pages } = useCaptureDraft(draftId);
  return (
    <ScreenLayout>
      <PageGallery
        pageCount={pages.length}
        initialPageIndex={pageIndex}
        renderPage={(index) =>
          pages[index] && (
            <DraftPageImage draftId={draftId} page={pages[index]} variant="image" isZoomable />
          )
        }
        onBack={navigation.goBack}
      />
    </ScreenLayout>
  );
}
