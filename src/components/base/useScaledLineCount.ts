import { useWindowDimensions } from "react-native";

/** Returns the `numberOfLines` that shows as much text at the user's font scale as `lineCount` at 100%. */
export function useScaledLineCount(lineCount: number): number {
  return Math.max(lineCount, Math.round(lineCount * useWindowDimensions().fontScale));
}
