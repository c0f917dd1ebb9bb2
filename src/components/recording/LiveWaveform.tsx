import { mean } from "es-toolkit";
import { useLayoutEffect, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  useAnimatedProps,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";

import { useThemeColors } from "../../theme/colors";

const HEIGHT = 128;
const BAR_WIDTH = 4;
const BAR_STRIDE = 8;
const REDUCED_MOTION_LEVEL_COUNT = 10;

const AnimatedPath = Animated.createAnimatedComponent(Path);

type LiveWaveformProps = {
  /** From 0 to 1, oldest first. Each update drops the first level and appends one. */
  levels: number[];
  updateIntervalMs: number;
  isActive: boolean;
};

function buildBarsPath(levels: number[], scrollOffset: number): string {
  "worklet";
  return levels
    .map((level, index) => {
      // Squaring separates speech from room noise, which are close on a decibel scale.
      const length = Math.max(Math.round(level * level * (HEIGHT - BAR_WIDTH)), 1);
      return `M${(index + 0.5) * BAR_STRIDE + scrollOffset} ${(HEIGHT - length) / 2}v${length}`;
    })
    .join("");
}

/** Bars that scroll left as levels arrive. With reduced motion, they only change height. */
export function LiveWaveform({ levels, updateIntervalMs, isActive }: LiveWaveformProps): ReactNode {
  const colors = useThemeColors();
  const isMotionReduced = useReducedMotion();
  const displayedLevels = useSharedValue(levels);
  const scrollOffset = useSharedValue(0);

  useLayoutEffect(() => {
    if (isMotionReduced) {
      const averageLevel = mean(levels.slice(-REDUCED_MOTION_LEVEL_COUNT));
      displayedLevels.set(levels.map(() => averageLevel));
      return;
    }
    displayedLevels.set(levels);
    scrollOffset.set(BAR_STRIDE);
    scrollOffset.set(withTiming(0, { duration: updateIntervalMs, easing: Easing.linear }));
  }, [displayedLevels, isMotionReduced, levels, scrollOffset, updateIntervalMs]);

  const animatedProps = useAnimatedProps(() => ({
    d: buildBarsPath(displayedLevels.get(), scrollOffset.get()),
  }));

  return (
    <View aria-hidden style={styles.viewport}>
      <Svg width={levels.length * BAR_STRIDE} height={HEIGHT} style={styles.bars}>
        <AnimatedPath
          testID="waveform"
          animatedProps={animatedProps}
          stroke={isActive ? colors.link : colors.controlBorder}
          strokeWidth={BAR_WIDTH}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { alignSelf: "stretch", height: HEIGHT, overflow: "hidden" },
  bars: { position: "absolute", right: 0 },
});
