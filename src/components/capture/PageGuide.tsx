import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Svg, { Path } from "react-native-svg";

import { darkColors } from "../../theme/colors";
import { radii, spacing } from "../../theme/tokens";
import type { Size } from "../../types/captureDraft";
import { fitSize, rotateSize } from "./cropGeometry";
import { MeasuredFrame } from "./MeasuredFrame";

const A4_SIZE = { width: 210, height: 297 };
const BRACKET_LENGTH = 44;
const STROKE_WIDTH = 4;
const OUTLINE_WIDTH = 6;

/** Four corner brackets in the shape of a page. The dark outline shows them on white paper too. */
export function PageGuide(): ReactNode {
  return <MeasuredFrame style={styles.frame}>{renderBrackets}</MeasuredFrame>;
}

function renderBrackets(frameSize: Size): ReactNode {
  const size = fitSize(rotateSize(A4_SIZE, frameSize.width > frameSize.height ? 90 : 0), frameSize);
  const path = buildBracketPath(size);
  return (
    <Svg {...size} aria-hidden fill="none" strokeLinecap="round">
      <Path d={path} stroke={darkColors.scrim} strokeWidth={OUTLINE_WIDTH} />
      <Path d={path} stroke={darkColors.primary} strokeWidth={STROKE_WIDTH} />
    </Svg>
  );
}

function buildBracketPath({ width, height }: Size): string {
  const inset = OUTLINE_WIDTH / 2;
  const corners = [
    { x: inset, y: inset, signX: 1, signY: 1 },
    { x: width - inset, y: inset, signX: -1, signY: 1 },
    { x: inset, y: height - inset, signX: 1, signY: -1 },
    { x: width - inset, y: height - inset, signX: -1, signY: -1 },
  ];
  return corners
    .flatMap(({ x, y, signX, signY }) => [
      `M ${x} ${y + signY * BRACKET_LENGTH}`,
      `V ${y + signY * radii.md}`,
      `Q ${x} ${y} ${x + signX * radii.md} ${y}`,
      `H ${x + signX * BRACKET_LENGTH}`,
    ])
    .join(" ");
}

const styles = StyleSheet.create({
  frame: { margin: spacing.md },
});
