import { Image } from "expo-image";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Polygon } from "react-native-svg";

import { lightColors } from "../../theme/colors";
import type { Size } from "../../types/captureDraft";
import type { LineMark, PageRegion } from "../../types/highlight";
import { computeFocusLayout } from "./computeFocusLayout";

type MarkedImageProps = {
  uri: string;
  label: string;
  marks: LineMark[];
  /** Enlarged until its print is legible; null fits the whole page. */
  focusRegion: PageRegion | null;
  isZoomable: boolean;
};

/** A page image with its highlighted lines drawn over it. Render with `key={uri}`. */
export function MarkedImage({
  uri,
  label,
  marks,
  focusRegion,
  isZoomable,
}: MarkedImageProps): ReactNode {
  const [imageSize, setImageSize] = useState<Size | null>(null);
  const [frameSize, setFrameSize] = useState<Size | null>(null);
  const layout =
    focusRegion && imageSize && frameSize?.width
      ? computeFocusLayout(imageSize, frameSize, focusRegion)
      : StyleSheet.absoluteFill;
  return (
    <View style={styles.frame} onLayout={(event) => setFrameSize(event.nativeEvent.layout)}>
      <View style={[styles.page, layout]}>
        <Image
          accessible
          accessibilityLabel={label}
          source={uri}
          contentFit="contain"
          cachePolicy="none"
          allowDownscaling={!isZoomable && !focusRegion}
          // A resize can load the image again, and a differently rounded size would resize it again.
          onLoad={({ source }) => setImageSize((size) => size ?? source)}
          style={styles.image}
        />
        {imageSize && <MarkOverlay marks={marks} size={imageSize} />}
      </View>
    </View>
  );
}

function MarkOverlay({ marks, size }: { marks: LineMark[]; size: Size }): ReactNode {
  return (
    // A view box is fitted and centred exactly as contentFit="contain" is.
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={`0 0 ${size.width} ${size.height}`}
      style={StyleSheet.absoluteFill}
    >
      {marks.map(({ quad, isActive }) => (
        // Paper is light in both themes.
        <Polygon
          key={quad.join()}
          testID="line-mark"
          points={quad.map(([x, y]) => `${x * size.width},${y * size.height}`).join(" ")}
          fill={lightColors.activeHighlight}
          fillOpacity={0.3}
          stroke={lightColors.gold}
          strokeLinejoin="round"
          strokeWidth={isActive ? size.width / 600 : 0}
        />
      ))}
    </Svg>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: "hidden" },
  page: { position: "absolute" },
  image: { flex: 1 },
});
