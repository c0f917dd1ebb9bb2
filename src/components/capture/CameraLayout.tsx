import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import { StatusBar } from "expo-status-bar";
import { useRef, useState, type ComponentProps, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { darkColors } from "../../theme/colors";
import { spacing } from "../../theme/tokens";
import type { DeviceCamera, ViewfinderHandle } from "../../types/captureServices";
import { AnnouncedText } from "../base/AnnouncedText";
import { CameraButton } from "./CameraButton";
import { CameraControls } from "./CameraControls";
import { PageGuide } from "./PageGuide";

type CameraLayoutProps = Pick<
  ComponentProps<typeof CameraControls>,
  "isCapturing" | "onPickImages" | "onDone"
> & {
  /** Null while the camera must be off. */
  Viewfinder: DeviceCamera["Viewfinder"] | null;
  caption: string;
  hasPageGuide: boolean;
  pageStrip: ReactNode;
  onTakePicture: (viewfinder: ViewfinderHandle) => void;
  onCameraError: () => void;
  onClose: () => void;
};

export function CameraLayout({
  Viewfinder,
  caption,
  hasPageGuide,
  pageStrip,
  onTakePicture,
  onCameraError,
  onClose,
  ...controlProps
}: CameraLayoutProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [isCameraReady, setIsCameraReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  if (!Viewfinder && isCameraReady) setIsCameraReady(false);

  function takePicture(): void {
    if (!viewfinderRef.current) return;
    void impactAsync(ImpactFeedbackStyle.Light);
    onTakePicture(viewfinderRef.current);
  }

  return (
    <View
      style={[
        styles.screen,
        isLandscape && styles.landscape,
        { paddingRight: insets.right, paddingBottom: insets.bottom },
      ]}
    >
      {Viewfinder && <StatusBar style="light" />}
      <View style={styles.main}>
        {/* iOS crops the picture to the viewfinder's shape, so it does not extend under the controls. */}
        <View style={styles.viewfinder}>
          {Viewfinder && (
            <Viewfinder
              ref={viewfinderRef}
              isTorchOn={isTorchOn}
              onReady={() => setIsCameraReady(true)}
              onError={onCameraError}
            />
          )}
          <View
            style={[
              styles.topBar,
              { paddingTop: insets.top + spacing.xs, paddingLeft: insets.left + spacing.sm },
            ]}
          >
            <CameraButton icon="close" label="Close camera" onPress={onClose} />

            <AnnouncedText
              role="heading"
              variant="bodyStrong"
              text={caption}
              style={styles.caption}
            />

            <CameraButton
              role="switch"
              aria-checked={isTorchOn}
              icon={isTorchOn ? "flashlight" : "flashlight-outline"}
              label="Torch"
              isHighlighted={isTorchOn}
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          </View>
          {hasPageGuide && <PageGuide />}
        </View>
        {pageStrip && (
          <View style={[isLandscape && styles.landscapeStrip, { paddingLeft: insets.left }]}>
            {pageStrip}
          </View>
        )}
      </View>
      <CameraControls
        {...controlProps}
        isVertical={isLandscape}
        isCameraReady={isCameraReady}
        onTakePicture={takePicture}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: darkColors.page },
  landscape: { flexDirection: "row" },
  main: { flex: 1 },
  viewfinder: { flex: 1, overflow: "hidden", backgroundColor: darkColors.card },
  landscapeStrip: { paddingBottom: spacing.md },
  // The scrim also keeps the light status bar readable over white paper.
  topBar: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingRight: spacing.sm,
    paddingBottom: spacing.xs,
    backgroundColor: darkColors.scrim,
  },
  caption: { flex: 1, color: darkColors.text, textAlign: "center" },
});
