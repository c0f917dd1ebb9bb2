import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useThemeColors } from "../../theme/colors";

type ScreenLayoutProps = {
  children: ReactNode;
  /** The tab bar covers the bottom inset on its screens. */
  hasTabBar?: boolean;
};

/** The page background, inset from the notch and the home indicator. */
export function ScreenLayout({ children, hasTabBar = false }: ScreenLayoutProps): ReactNode {
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.page,
        {
          backgroundColor: colors.page,
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
          paddingBottom: hasTabBar ? 0 : insets.bottom,
        },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
});
