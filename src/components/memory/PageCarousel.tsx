import { clamp, range } from "es-toolkit";
import { useEffect, useRef, useState, type ReactNode } from "react";
import { FlatList, Pressable, StyleSheet, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { useThemeColors } from "../../theme/colors";
import { radii, spacing } from "../../theme/tokens";
import { IconButton } from "../base/IconButton";
import { StepperBar } from "./StepperBar";

type PageCarouselProps = {
  pageCount: number;
  pageIndex: number;
  renderPage: (pageIndex: number) => ReactNode;
  onChangePage: (pageIndex: number) => void;
  /** Called on a tap or a pinch. */
  onZoom: () => void;
  hasStepper?: boolean;
  /** Share of the window's height. */
  heightFraction?: number;
};

export function PageCarousel(props: PageCarouselProps): ReactNode {
  const {
    pageCount,
    pageIndex,
    onChangePage,
    onZoom,
    hasStepper = true,
    heightFraction = 0.52,
  } = props;
  const colors = useThemeColors();
  const height = Math.round(useWindowDimensions().height * heightFraction);
  const [width, setWidth] = useState(0);
  return (
    <View>
      <GestureDetector gesture={Gesture.Pinch().runOnJS(true).onStart(onZoom)}>
        <View
          style={[styles.frame, { height, backgroundColor: colors.tile }]}
          onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        >
          {width > 0 && <PageList key={width} {...props} width={width} height={height} />}
          <IconButton
            icon="expand-outline"
            label="Zoom in"
            fill="card"
            style={[styles.zoomButton, { boxShadow: `0 1px 4px ${colors.scrim}` }]}
            onPress={onZoom}
          />
        </View>
      </GestureDetector>
      {hasStepper && pageCount > 1 && (
        <StepperBar noun="Page" index={pageIndex} count={pageCount} onChange={onChangePage} />
      )}
    </View>
  );
}

function PageList({
  pageCount,
  pageIndex,
  renderPage,
  onChangePage,
  onZoom,
  width,
  height,
}: PageCarouselProps & { width: number; height: number }): ReactNode {
  const listRef = useRef<FlatList<number>>(null);
  const [initialPageIndex] = useState(pageIndex);
  const visiblePageIndex = useRef(pageIndex);

  useEffect(() => {
    if (pageIndex === visiblePageIndex.current) return;
    visiblePageIndex.current = pageIndex;
    listRef.current?.scrollToIndex({ index: pageIndex, animated: false });
  }, [pageIndex]);

  return (
    <FlatList
      ref={listRef}
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      // Only the visible page and its neighbours are decoded.
      initialNumToRender={1}
      windowSize={3}
      initialScrollIndex={initialPageIndex}
      data={range(pageCount)}
      keyExtractor={String}
      getItemLayout={(_, index) => ({ index, length: width, offset: width * index })}
      onScroll={(event) => {
        // iOS scrolls past either end.
        const scrolledPageIndex = clamp(
          Math.round(event.nativeEvent.contentOffset.x / width),
          0,
          pageCount - 1,
        );
        if (scrolledPageIndex === visiblePageIndex.current) return;
        visiblePageIndex.current = scrolledPageIndex;
        onChangePage(scrolledPageIndex);
      }}
      renderItem={({ index }) => (
        <Pressable accessible={false} style={{ width, height }} onPress={onZoom}>
          {renderPage(index)}
        </Pressable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  frame: { overflow: "hidden", borderRadius: radii.lg },
  zoomButton: { position: "absolute", right: spacing.sm, bottom: spacing.sm },
});
