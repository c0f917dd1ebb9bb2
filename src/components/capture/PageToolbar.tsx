import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import type { IconName } from "../../theme/appearance";
import { spacing } from "../../theme/tokens";
import { ThemedIcon } from "../base/ThemedIcon";
import { ThemedText } from "../base/ThemedText";
import { TouchTarget } from "../base/TouchTarget";

export type PageTool = { label: string; icon: IconName; isDisabled?: boolean; onPress: () => void };

type PageToolbarProps = { tools: PageTool[]; isDisabled: boolean };

const TOOL_MIN_WIDTH = 54;

export function PageToolbar({ tools, isDisabled }: PageToolbarProps): ReactNode {
  const flexBasis = TOOL_MIN_WIDTH * useWindowDimensions().fontScale;
  return (
    <View role="toolbar" style={styles.toolbar}>
      {tools.map((tool) => (
        <TouchTarget
          key={tool.label}
          disabled={isDisabled || tool.isDisabled}
          style={[styles.tool, { flexBasis }]}
          onPress={tool.onPress}
        >
          <ThemedIcon name={tool.icon} size={24} />
          <ThemedText variant="metadata">{tool.label}</ThemedText>
        </TouchTarget>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: "row", flexWrap: "wrap", rowGap: spacing.sm },
  tool: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: spacing.xs },
});
