import type { ReactNode } from "react";
import { StyleSheet, TextInput, View } from "react-native";

import { useThemeColors } from "../../theme/colors";
import { MIN_TOUCH_TARGET, spacing, typography } from "../../theme/tokens";
import { AnnouncedText } from "../base/AnnouncedText";
import { IconButton } from "../base/IconButton";

type QuestionComposerProps = {
  text: string;
  errorMessage?: string;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
};

export function QuestionComposer({
  text,
  errorMessage,
  onChangeText,
  onSubmit,
}: QuestionComposerProps): ReactNode {
  const colors = useThemeColors();
  const borderColor = errorMessage ? colors.danger : colors.controlBorder;
  return (
    <>
      {errorMessage && <AnnouncedText variant="metadata" color="danger" text={errorMessage} />}
      <View style={styles.row}>
        <TextInput
          aria-label="Your question"
          placeholder="Ask a question"
          placeholderTextColor={colors.mutedText}
          multiline
          enterKeyHint="send"
          submitBehavior="blurAndSubmit"
          value={text}
          onChangeText={onChangeText}
          onSubmitEditing={onSubmit}
          style={[styles.input, { color: colors.text, backgroundColor: colors.card, borderColor }]}
        />
        <IconButton
          icon="arrow-up"
          label="Send question"
          color="onPrimary"
          fill="primary"
          onPress={onSubmit}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-end", gap: spacing.sm },
  input: {
    flex: 1,
    minHeight: MIN_TOUCH_TARGET,
    maxHeight: 132,
    paddingHorizontal: spacing.lg,
    paddingTop: 13,
    paddingBottom: 13,
    borderWidth: 1,
    borderRadius: MIN_TOUCH_TARGET / 2,
    fontSize: typography.body.fontSize,
  },
});
