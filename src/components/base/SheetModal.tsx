import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from "@gorhom/bottom-sheet";
import { useEffect, useRef, type ReactNode } from "react";
import { BackHandler, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useThemeColors } from "../../theme/colors";
import { MAX_CONTENT_WIDTH, radii, spacing } from "../../theme/tokens";
import { IconButton } from "./IconButton";
import { ThemedText } from "./ThemedText";

type SheetModalProps = { isOpen: boolean; title: string; onClose: () => void; children: ReactNode };

export function SheetModal({ isOpen, title, onClose, children }: SheetModalProps): ReactNode {
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  const windowWidth = useWindowDimensions().width;
  const sheetRef = useRef<BottomSheetModal>(null);

  useEffect(() => {
    if (!isOpen) return;
    const sheet = sheetRef.current;
    sheet?.present();
    const backSubscription = BackHandler.addEventListener("hardwareBackPress", () => {
      sheet?.close();
      return true;
    });
    return () => {
      backSubscription.remove();
      sheet?.close();
    };
  }, [isOpen]);

  return (
    <BottomSheetModal
      ref={sheetRef}
      // An accessible container would hide the sheet's controls from VoiceOver.
      accessible={false}
      topInset={insets.top}
      onDismiss={onClose}
      backdropComponent={SheetBackdrop}
      style={{ marginHorizontal: Math.max(0, (windowWidth - MAX_CONTENT_WIDTH) / 2) }}
      backgroundStyle={{ backgroundColor: colors.card, borderRadius: radii.xl }}
      handleIndicatorStyle={{ backgroundColor: colors.controlBorder }}
    >
      <BottomSheetScrollView>
        <View
          role="dialog"
          aria-modal
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          <View style={styles.header}>
            <ThemedText role="heading" variant="subtitle" numberOfLines={2} style={styles.title}>
              {title}
            </ThemedText>
            <IconButton icon="close" label="Close" color="mutedText" onPress={onClose} />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function SheetBackdrop(props: BottomSheetBackdropProps): ReactNode {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} />;
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  header: { flexDirection: "row", alignItems: "center" },
  title: { flex: 1 },
});
