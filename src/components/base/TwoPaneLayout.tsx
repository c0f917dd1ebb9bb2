import { clamp } from "es-toolkit";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { useThemeColors } from "../../theme/colors";
import { TABLET_MIN_WIDTH } from "../../theme/tokens";

type TwoPaneLayoutProps = { children: ReactNode; detailPane: ReactNode };

export function useHasTwoPanes(): boolean {
  return useWindowDimensions().width >= TABLET_MIN_WIDTH;
}

/** Shows `detailPane` beside `children` on a tablet, and only `children` on a phone. */
export function TwoPaneLayout({ children, detailPane }: TwoPaneLayoutProps): ReactNode {
  const colors = useThemeColors();
  const hasTwoPanes = useHasTwoPanes();
  const listPaneWidth = clamp(useWindowDimensions().width * 0.4, 360, 480);
  return (
    <View style={styles.row}>
      <View style={hasTwoPanes ? { width: listPaneWidth } : styles.singlePane}>{children}</View>
      {hasTwoPanes && (
        <View style={[styles.detailPane, { borderColor: colors.divider }]}>{detailPane}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: "row" },
  singlePane: { flex: 1 },
  detailPane: { flex: 1, borderLeftWidth: 1 },
});
