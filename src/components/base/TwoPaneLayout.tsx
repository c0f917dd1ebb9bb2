import { useIsFocused } from "@react-navigation/native";
import { clamp } from "es-toolkit";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { useThemeColors } from "../../theme/colors";
import { TABLET_MIN_WIDTH } from "../../theme/tokens";
import { CoverableView } from "./CoverableView";
import { useBackButton } from "./useBackButton";

type TwoPaneLayoutProps = {
  children: ReactNode;
  /** Null when nothing is open. */
  detailPane: ReactNode;
  emptyPane: ReactNode;
  onCloseDetail: () => void;
};

export function useHasTwoPanes(): boolean {
  return useWindowDimensions().width >= TABLET_MIN_WIDTH;
}

/**
 * Shows `detailPane` beside `children` in a wide window. If rotation or Split View narrows the
 * window, an open pane covers `children` instead, so that an edit or playback carries on.
 */
export function TwoPaneLayout({
  children,
  detailPane,
  emptyPane,
  onCloseDetail,
}: TwoPaneLayoutProps): ReactNode {
  const colors = useThemeColors();
  const hasTwoPanes = useHasTwoPanes();
  const isFocused = useIsFocused();
  const listPaneWidth = clamp(useWindowDimensions().width * 0.4, 360, 480);
  const isDetailOpen = detailPane !== null;
  useBackButton(isDetailOpen && isFocused, onCloseDetail);
  return (
    <View style={styles.row}>
      <View style={hasTwoPanes ? { width: listPaneWidth } : styles.singlePane}>
        <CoverableView isCovered={isDetailOpen && !hasTwoPanes}>{children}</CoverableView>
      </View>
      {(hasTwoPanes || isDetailOpen) && (
        <View
          style={[
            hasTwoPanes ? styles.detailPane : StyleSheet.absoluteFill,
            { backgroundColor: colors.page, borderColor: colors.divider },
          ]}
        >
          {detailPane ?? emptyPane}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: "row" },
  singlePane: { flex: 1 },
  detailPane: { flex: 1, borderLeftWidth: 1 },
});
