import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

type CoverableViewProps = Pick<ViewProps, "children" | "style"> & { isCovered: boolean };

/** Content that screen readers skip while an overlay covers it. TalkBack has no modal views. */
export function CoverableView({ isCovered, style, children }: CoverableViewProps): ReactNode {
  return (
    // A collapsable view would re-parent its native children each time `isCovered` changes.
    <View collapsable={false} aria-hidden={isCovered} style={[styles.content, style]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
