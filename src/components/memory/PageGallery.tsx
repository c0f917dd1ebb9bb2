import { range } from "es-toolkit";
import { useRef, useState, type ReactNode } from "react";
import { StyleSheet, View, type LayoutRectangle } from "react-native";
import { Gallery, type GalleryRefType } from "react-native-zoom-toolkit";

import { ScreenHeader } from "../base/ScreenHeader";
import { ThemedText } from "../base/ThemedText";
import { StepperBar } from "./StepperBar";

type PageGalleryProps = {
  pageCount: number;
  initialPageIndex: number;
  renderPage: (pageIndex: number) => ReactNode;
  onBack: () => void;
};

/** A whole screen of pages to swipe and pinch. */
export function PageGallery({
  pageCount,
  initialPageIndex,
  renderPage,
  onBack,
}: PageGalleryProps): ReactNode {
  const galleryRef = useRef<GalleryRefType>(null);
  const [pageIndex, setPageIndex] = useState(initialPageIndex);
  const [frame, setFrame] = useState<LayoutRectangle | null>(null);
  return (
    <>
      <ScreenHeader onBack={onBack}>
        <ThemedText variant="metadata" color="mutedText" style={styles.hint}>
          Pinch or double-tap to zoom
        </ThemedText>
      </ScreenHeader>
      <View style={styles.frame} onLayout={(event) => setFrame(event.nativeEvent.layout)}>
        {frame && (
          <Gallery
            key={frame.width}
            ref={galleryRef}
            data={range(pageCount)}
            initialIndex={pageIndex}
            windowSize={3}
            onIndexChange={setPageIndex}
            renderItem={(index) => (
              <View style={{ width: frame.width, height: frame.height }}>{renderPage(index)}</View>
            )}
          />
        )}
      </View>
      {pageCount > 1 && (
        <StepperBar
          noun="Page"
          index={pageIndex}
          count={pageCount}
          onChange={(index) => galleryRef.current?.setIndex(index)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: "hidden" },
  hint: { flexShrink: 1 },
});
