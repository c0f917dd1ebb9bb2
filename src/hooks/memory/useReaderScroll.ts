import type { FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef, useState, type RefObject } from "react";
import { useWindowDimensions } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import type { PositionedSection } from "../../../domain/memoryText";
import type { Highlight } from "../../types/highlight";

/** A row index is -1 when there is no such row. */
type ReaderScrollOptions = {
  activeHighlight: Highlight | undefined;
  highlightRowIndex: number;
  playingRowIndex: number;
};

type ReaderScroll = {
  listRef: RefObject<FlashListRef<PositionedSection> | null>;
  listHandlers: { onLoad: () => void; onScrollBeginDrag: () => void };
  setHighlightOffsetY: (offsetY: number) => void;
};

// The transcript stops following playback for this long after the user scrolls it.
const FOLLOW_SUSPENSION_MS = 8_000;

/** Scrolls the reader to the active highlight, and to each paragraph as it is played. */
export function useReaderScroll({
  activeHighlight,
  highlightRowIndex,
  playingRowIndex,
}: ReaderScrollOptions): ReaderScroll {
  const listRef = useRef<FlashListRef<PositionedSection>>(null);
  const lastDragTime = useRef(0);
  const [isListLoaded, setIsListLoaded] = useState(false);
  const [highlightOffsetY, setHighlightOffsetY] = useState(0);
  const topMargin = useWindowDimensions().height / 4;
  const isMotionReduced = useReducedMotion();

  // Runs twice for a distant row: once to render the row, and again when the row reports the offset.
  useEffect(() => {
    if (!isListLoaded || !activeHighlight || highlightRowIndex < 0) return;
    void listRef.current?.scrollToIndex({
      index: highlightRowIndex,
      viewOffset: highlightOffsetY - topMargin,
    });
  }, [isListLoaded, activeHighlight, highlightRowIndex, highlightOffsetY, topMargin]);

  useEffect(() => {
    if (playingRowIndex < 0 || Date.now() - lastDragTime.current < FOLLOW_SUSPENSION_MS) return;
    void listRef.current?.scrollToIndex({
      index: playingRowIndex,
      viewPosition: 0.3,
      animated: !isMotionReduced,
    });
  }, [playingRowIndex, isMotionReduced]);

  return {
    listRef,
    setHighlightOffsetY,
    listHandlers: {
      onLoad: () => setIsListLoaded(true),
      onScrollBeginDrag() {
        lastDragTime.current = Date.now();
      },
    },
  };
}
