import { useState, type ReactNode, type Ref } from "react";
import { StyleSheet, TextInput, View, type TextInputProps } from "react-native";

import { useThemeColors } from "../../theme/colors";
import { MIN_TOUCH_TARGET, radii, spacing, typography } from "../../theme/tokens";
import { AnnouncedText } from "./AnnouncedText";
import { ThemedText } from "./ThemedText";

export type TextFieldProps = TextInputProps & {
  label: string;
  errorMessage?: string;
  hint?: string;
  /** A control at the end of the field, such as "Show password". */
  accessory?: ReactNode;
  ref?: Ref<TextInput>;
};

export function TextField({
  label,
  errorMessage,
  hint,
  accessory,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const colors = useThemeColors();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.link : colors.controlBorder;
  const borderColor = errorMessage ? colors.danger : validBorderColor;
  return (
    <View style={styles.field}>
      <ThemedText variant="secondaryStrong" aria-hidden>
        {label}
      </ThemedText>
      <View
        style={[
          styles.frame,
          { backgroundColor: colors.card, borderColor },
          isFocused && { boxShadow: `0 0 0 1px ${borderColor}` },
        ]}
      >
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.mutedText}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            { color: colors.text },
            style,
          ]}
        />
        {accessory}
      </View>
      {errorMessage ? (
        <AnnouncedText variant="metadata" color="danger" text={errorMessage} />
      ) : null}
      {hint && !errorMessage ? (
        <ThemedText variant="metadata" color="mutedText">
          {hint}
        </ThemedText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  frame: { flexDirection: "row", alignItems: "center", borderWidth: 1, borderRadius: radii.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: spacing.md,
    fontSize: typography.body.fontSize,
  },
  multiline: {
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: "top",
  },
});
