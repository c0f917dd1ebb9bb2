import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { ThemedIcon } from "../../components/base/ThemedIcon";
import { ThemedText } from "../../components/base/ThemedText";
import { TransformedImage } from "../../components/capture/TransformedImage";
import { usePageUri, type PageVariant } from "../../hooks/capture/usePageUri";
import { useThemeColors } from "../../theme/colors";
import { spacing } from "../../theme/tokens";
import type { DraftPage } from "../../types/captureDraft";

type DraftPageImageProps = {
  draftId: string;
  page: DraftPage;
  variant: PageVariant;
  isZoomable?: boolean;
};

/** Fills its parent with the page, a spinner while it is resized, or the reason that it failed. */
export function DraftPageImage({
  draftId,
  page,
  variant,
  isZoomable,
}: DraftPageImageProps): ReactNode {
  const colors = useThemeColors();
  const uri = usePageUri(draftId, page, variant);
  const { imageSize, crop, rotationDegrees } = page;

  if (page.hasResizeFailed) {
    return (
      <View style={[styles.placeholder, { backgroundColor: colors.dangerFill }]}>
        <ThemedIcon
          name="alert-circle-outline"
          size={variant === "image" ? 40 : 22}
          color="danger"
        />
        {variant === "image" && (
          <ThemedText style={styles.message}>
            {
              "This picture couldn't be opened. It may be damaged, or your storage may be full. Try Retake."
            }
          </ThemedText>
        )}
      </View>
    );
  }
  if (!uri || !imageSize) {
    return (
      <ActivityIndicator
        aria-label="Preparing picture"
        color={colors.controlBorder}
        style={styles.placeholder}
      />
    );
  }
  return (
    <TransformedImage
      uri={uri}
      imageSize={imageSize}
      crop={crop}
      rotationDegrees={rotationDegrees}
      isZoomable={isZoomable}
    />
  );
}

const styles = StyleSheet.create({
  placeholder: { flex: 1, alignItems: "center", justifyContent: "center", gap: spacing.sm },
  message: { maxWidth: 340, paddingHorizontal: spacing.xl, textAlign: "center" },
});
