import { Image } from "expo-image";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Polygon } from "react-native-svg";

import { lightColors } from "../../theme/colors";
import type { LineMark } from "../../types/highlight";

type MarkedImageProps = { uri: string; label: string; marks: LineMark[]; isZoomable: boolean };

/** A page image, scaled to fit, with its highlighted lines drawn over it. */
export function MarkedImage({ uri, label, marks, isZoomable }: MarkedImageProps): ReactNode {
  const [size, setSize] = useState<{ width: number; height: number } | null>(null);
  return (
    <View style={styles.fill}>
      <Image
        accessible
        accessibilityLabel={label}
        source={uri}
        contentFit="contain"
        cachePolicy="none"
        allowDownscaling={!isZoomable}
        onLoad={(event) => setSize(event.source)}
        style={styles.fill}
      />
      {size && (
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
              fillOpacity={0.38}
              stroke={lightColors.gold}
              strokeLinejoin="round"
              strokeWidth={isActive ? size.width / 400 : 0}
            />
          ))}
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
