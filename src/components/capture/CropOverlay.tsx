import { useEffect, type ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { darkColors, lightColors } from "../../theme/colors";
import { MIN_TOUCH_TARGET, radii } from "../../theme/tokens";
import { NO_CROP, type CropEdge, type CropInsets, type Size } from "../../types/captureDraft";
import { dragEdges, fitSize, translateCrop } from "./cropGeometry";

type CropOverlayProps = {
  imageSize: Size;
  /** The space for the image and its handles. */
  frameSize: Size;
  crop: CropInsets;
  /** Called when a drag ends. */
  onChange: (crop: CropInsets) => void;
  /** The image. */
  children: ReactNode;
};

type DragAreaProps = Pick<CropOverlayProps, "onChange"> & {
  /** Size of the image on screen. */
  size: Size;
  /** The edges that follow the finger; with none, the whole rectangle does. */
  edges: CropEdge[];
  liveCrop: SharedValue<CropInsets>;
  children?: ReactNode;
};

type MarginScrimProps = Pick<DragAreaProps, "size" | "liveCrop"> & { edge: CropEdge };

/** Space on each side of the image, so that every handle lies inside its parent and gets touches. */
const HANDLE_OVERHANG = MIN_TOUCH_TARGET / 2;

const EDGES: CropEdge[] = ["top", "right", "bottom", "left"];
// Corners come last, so that they are on top when a small rectangle makes the handles overlap.
const HANDLE_EDGES: CropEdge[][] = [
  ...EDGES.map((edge) => [edge]),
  ["top", "left"],
  ["top", "right"],
  ["bottom", "left"],
  ["bottom", "right"],
];

/** Dims the cropped margins of an image. Corners, edges and the rectangle drag on the UI thread. */
export function CropOverlay(props: CropOverlayProps): ReactNode {
  const { imageSize, frameSize, crop, onChange, children } = props;
  const size = fitSize(imageSize, {
    width: frameSize.width - 2 * HANDLE_OVERHANG,
    height: frameSize.height - 2 * HANDLE_OVERHANG,
  });
  const liveCrop = useSharedValue(crop);
  useEffect(() => liveCrop.set(crop), [liveCrop, crop]);

  const dragProps = { size, liveCrop, onChange };
  return (
    <View aria-hidden style={styles.overlay}>
      <View style={size}>
        {children}
        {EDGES.map((edge) => (
          <MarginScrim key={edge} edge={edge} size={size} liveCrop={liveCrop} />
        ))}
      </View>
      <DragArea edges={[]} {...dragProps}>
        <View style={[StyleSheet.absoluteFill, styles.outline]} />
      </DragArea>
      {HANDLE_EDGES.map((edges) => (
        <DragArea key={edges.join()} edges={edges} {...dragProps}>
          <View style={[styles.handle, getHandleShape(edges)]} />
        </DragArea>
      ))}
    </View>
  );
}

function MarginScrim({ edge, size, liveCrop }: MarginScrimProps): ReactNode {
  const boundsStyle = useAnimatedStyle(() => {
    const crop = liveCrop.get();
    if (edge === "top" || edge === "bottom") {
      return { [edge]: 0, left: 0, right: 0, height: crop[edge] * size.height };
    }
    const [top, bottom] = [crop.top * size.height, crop.bottom * size.height];
    return { [edge]: 0, top, bottom, width: crop[edge] * size.width };
  });
  return <Animated.View style={[styles.scrim, boundsStyle]} />;
}

function DragArea({ edges, size, liveCrop, onChange, children }: DragAreaProps): ReactNode {
  const startCrop = useSharedValue(NO_CROP);
  const pan = Gesture.Pan()
    .minDistance(0)
    .onBegin(() => startCrop.set(liveCrop.get()))
    .onUpdate(({ translationX, translationY }) => {
      const translation = { x: translationX / size.width, y: translationY / size.height };
      liveCrop.set(
        edges.length > 0
          ? dragEdges(startCrop.get(), edges, translation)
          : translateCrop(startCrop.get(), translation),
      );
    })
    .onEnd(() => scheduleOnRN(onChange, liveCrop.get()));
  const boundsStyle = useAnimatedStyle(() => computeDragBounds(liveCrop.get(), edges, size));

  return (
    <GestureDetector gesture={pan}>
      <Animated.View testID={["crop", ...edges].join("-")} style={[styles.dragArea, boundsStyle]}>
        {children}
      </Animated.View>
    </GestureDetector>
  );
}

function computeDragBounds(crop: CropInsets, edges: CropEdge[], size: Size): ViewStyle {
  "worklet";
  const positions = {
    top: HANDLE_OVERHANG + crop.top * size.height,
    right: HANDLE_OVERHANG + (1 - crop.right) * size.width,
    bottom: HANDLE_OVERHANG + (1 - crop.bottom) * size.height,
    left: HANDLE_OVERHANG + crop.left * size.width,
  };
  const { top, right, bottom, left } = positions;
  if (edges.length === 0) return { top, left, width: right - left, height: bottom - top };

  const center = { x: (left + right) / 2, y: (top + bottom) / 2 };
  for (const edge of edges)
    center[edge === "left" || edge === "right" ? "x" : "y"] = positions[edge];
  return {
    top: center.y - HANDLE_OVERHANG,
    left: center.x - HANDLE_OVERHANG,
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
  };
}

function getHandleShape(edges: CropEdge[]): StyleProp<ViewStyle> {
  if (edges.length === 2) return styles.corner;
  return edges.includes("left") || edges.includes("right")
    ? styles.verticalBar
    : styles.horizontalBar;
}

// The colours lie on the image, so they are the same in both themes.
const styles = StyleSheet.create({
  overlay: { padding: HANDLE_OVERHANG },
  scrim: { position: "absolute", backgroundColor: darkColors.scrim },
  outline: { flex: 1, borderWidth: 2, borderColor: lightColors.primary },
  dragArea: { position: "absolute", alignItems: "center", justifyContent: "center" },
  handle: {
    borderWidth: 2,
    borderRadius: radii.pill,
    borderColor: lightColors.link,
    backgroundColor: lightColors.card,
  },
  corner: { width: 24, height: 24 },
  horizontalBar: { width: 36, height: 12 },
  verticalBar: { width: 12, height: 36 },
});
