import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetModalProvider,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from "@gorhom/bottom-sheet";
import { useIsFocused } from "@react-navigation/native";
import { noop } from "es-toolkit";
import { createContext, use, useEffect, useRef, useState, type ReactNode } from "react";
import { Keyboard, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useThemeColors } from "../../theme/colors";
import { MAX_CONTENT_WIDTH, radii, spacing } from "../../theme/tokens";
import { CoverableView } from "./CoverableView";
import { IconButton } from "./IconButton";
import { ThemedText } from "./ThemedText";
import { useBackButton } from "./useBackButton";

type SheetModalProps = { isOpen: boolean; title: string; onClose: () => void; children: ReactNode };

const SetCoveredContext = createContext<(isCovered: boolean) => void>(noop);

/** Shows the open SheetModal of any descendant above `children`. */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const [isCovered, setIsCovered] = useState(false);
  return (
    <SetCoveredContext value={setIsCovered}>
      <BottomSheetModalProvider>
        <CoverableView isCovered={isCovered}>{children}</CoverableView>
      </BottomSheetModalProvider>
    </SetCoveredContext>
  );
}

export function SheetModal({ isOpen, title, onClose, children }: SheetModalProps): ReactNode {
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  const windowWidth = useWindowDimensions().width;
  const sheetRef = useRef<BottomSheetModal>(null);
  const setIsCovered = use(SetCoveredContext);
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isOpen) return;
    const sheet = sheetRef.current;
    Keyboard.dismiss();
    sheet?.present();
    setIsCovered(true);
    return () => {
      sheet?.close();
      setIsCovered(false);
    };
  }, [isOpen, setIsCovered]);

  // A notification or an incoming share can open another screen underneath the sheet.
  useEffect(() => {
    if (isOpen && !isFocused) onClose();
  }, [isOpen, isFocused, onClose]);

  useBackButton(isOpen, () => sheetRef.current?.close());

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
  const colors = useThemeColors();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[props.style, { backgroundColor: colors.scrim }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  header: { flexDirection: "row", alignItems: "center" },
  title: { flex: 1 },
});
