import { useEffect, useEffectEvent, useState, type ReactNode } from "react";
import { Platform, StyleSheet, Text, TextInput, type TextInputProps } from "react-native";

import { useThemeColors } from "../../theme/colors";
import { typography } from "../../theme/tokens";
import type { SelectableTextProps } from "../../types/readerServices";

/**
 * `Text` has no selection event, so this is a TextInput. Android allows selection only in an editable
 * one, so there the keyboard is suppressed and a Cut or Paste is undone by remounting.
 */
export function SelectableText({ children, onSelect }: SelectableTextProps): ReactNode {
  const colors = useThemeColors();
  const [editCount, setEditCount] = useState(0);

  // A view that is removed reports no final selection change.
  const clearSelection = useEffectEvent(() => onSelect({ start: 0, end: 0 }));
  useEffect(() => () => clearSelection(), []);

  // iOS must not remount: a selection also reports a change once UIKit has substituted a font.
  const platformProps = Platform.select<TextInputProps>({
    ios: { editable: false },
    android: {
      caretHidden: true,
      showSoftInputOnFocus: false,
      importantForAutofill: "no",
      onChangeText: () => setEditCount(editCount + 1),
    },
  });
  return (
    <TextInput
      key={editCount}
      testID="selectable-text"
      multiline
      scrollEnabled={false}
      autoCorrect={false}
      {...platformProps}
      onSelectionChange={(event) => onSelect(event.nativeEvent.selection)}
      style={[styles.text, { color: colors.text }]}
    >
      <Text>{children}</Text>
    </TextInput>
  );
}

const styles = StyleSheet.create({
  text: { ...typography.body, padding: 0, paddingTop: 0, textAlignVertical: "top" },
});
