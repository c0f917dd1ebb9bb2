import { useState, type ReactNode } from "react";
import { StyleSheet, View, type LayoutChangeEvent, type ViewProps } from "react-native";

import type { Size } from "../../types/captureDraft";

type MeasuredFrameProps = Pick<ViewProps, "style"> & { children: (frameSize: Size) => ReactNode };

/** Fills its parent, and centres content whose size depends on the available space. */
export function MeasuredFrame({ style, children }: MeasuredFrameProps): ReactNode {
  const [frameSize, setFrameSize] = useState<Size | null>(null);

  function handleLayout(event: LayoutChangeEvent): void {
    const { width, height } = event.nativeEvent.layout;
    setFrameSize({ width, height });
  }

  return (
    <View style={[styles.frame, style]} onLayout={handleLayout}>
      <View style={[StyleSheet.absoluteFill, styles.content]}>
        {frameSize && children(frameSize)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  content: { alignItems: "center", justifyContent: "center" },
});
