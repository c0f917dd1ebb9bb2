import { Fragment, type ReactNode } from "react";
import { Text, type StyleProp, type TextStyle } from "react-native";

import type { TextRange } from "../../../domain/textSection";
import { useThemeColors } from "../../theme/colors";

type HighlightedTextProps = {
  text: string;
  /** Sorted and not overlapping. */
  ranges: (TextRange & { isActive?: boolean })[];
  highlightStyle?: StyleProp<TextStyle>;
};

/** Inline content for a ThemedText or a TextInput. */
export function HighlightedText({ text, ranges, highlightStyle }: HighlightedTextProps): ReactNode {
  const colors = useThemeColors();
  const inactiveStyle = { backgroundColor: colors.highlight, color: colors.text };
  const activeStyle = { backgroundColor: colors.activeHighlight, color: colors.onPrimary };
  return (
    <>
      {ranges.map((range, rangeIndex) => (
        <Fragment key={range.start}>
          {text.slice(ranges[rangeIndex - 1]?.end ?? 0, range.start)}
          <Text
            testID="highlight"
            style={[range.isActive ? activeStyle : inactiveStyle, highlightStyle]}
          >
            {text.slice(range.start, range.end)}
          </Text>
        </Fragment>
      ))}
      {text.slice(ranges.at(-1)?.end ?? 0)}
    </>
  );
}
