import { useRef, type ReactNode } from "react";
import { StyleSheet, TextInput, View } from "react-native";

import { useThemeColors } from "../../theme/colors";
import { MIN_TOUCH_TARGET, radii, spacing, typography } from "../../theme/tokens";
import { IconButton } from "../base/IconButton";
import { ThemedIcon } from "../base/ThemedIcon";

type SearchFieldProps = {
  value: string;
  maxLength: number;
  autoFocus: boolean;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
};

export const SEARCH_LABEL = "Search your memories";

export function SearchField({
  value,
  maxLength,
  autoFocus,
  onChangeText,
  onSubmit,
}: SearchFieldProps): ReactNode {
  const colors = useThemeColors();
  const inputRef = useRef<TextInput>(null);

  function clearText(): void {
    onChangeText("");
    inputRef.current?.focus();
  }

  return (
    <View style={[styles.frame, { backgroundColor: colors.card, borderColor: colors.link }]}>
      <ThemedIcon name="search-outline" size={20} color="mutedText" />
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label={SEARCH_LABEL}
        placeholder={SEARCH_LABEL}
        placeholderTextColor={colors.mutedText}
        value={value}
        maxLength={maxLength}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        style={[styles.input, { color: colors.text }]}
      />
      {value !== "" && (
        <IconButton
          icon="close-circle"
          iconSize={20}
          color="mutedText"
          label="Clear search"
          onPress={clearText}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.md,
    borderWidth: 1,
    borderRadius: radii.md,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: spacing.sm,
    fontSize: typography.body.fontSize,
  },
});
