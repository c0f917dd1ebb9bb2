import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { darkColors } from "../../theme/colors";
import { MAX_CONTENT_WIDTH, radii, spacing } from "../../theme/tokens";
import { ActionButton } from "../base/ActionButton";
import { TouchTarget } from "../base/TouchTarget";
import { CameraButton } from "./CameraButton";

type CameraControlsProps = {
  isVertical: boolean;
  isCameraReady: boolean;
  isCapturing: boolean;
  onTakePicture: () => void;
  onPickImages: () => void;
  /** Shows the Done button. */
  onDone?: () => void;
};

const SHUTTER_SIZE = 76;

export function CameraControls(props: CameraControlsProps): ReactNode {
  const { isVertical, isCameraReady, isCapturing, onTakePicture, onPickImages, onDone } = props;
  return (
    <View style={[styles.controls, isVertical ? styles.column : styles.row]}>
      <View style={styles.side}>
        <CameraButton
          icon="images-outline"
          label="Choose from library"
          disabled={isCapturing}
          style={styles.library}
          onPress={onPickImages}
        />
      </View>
      <TouchTarget
        aria-label="Take picture"
        disabled={!isCameraReady || isCapturing}
        style={styles.shutter}
        onPress={onTakePicture}
      >
        <View style={styles.shutterDisc} />
      </TouchTarget>
      <View style={styles.side}>
        {onDone && (
          <ActionButton label="Done" disabled={isCapturing} style={styles.done} onPress={onDone} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { alignSelf: "center", alignItems: "center", paddingVertical: spacing.lg },
  row: { flexDirection: "row", width: "100%", maxWidth: MAX_CONTENT_WIDTH },
  column: {
    flexDirection: "column-reverse",
    height: "100%",
    maxHeight: MAX_CONTENT_WIDTH,
    minWidth: 128,
  },
  side: { flex: 1, alignItems: "center", justifyContent: "center" },
  library: { width: 52, height: 52, backgroundColor: darkColors.tile },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: spacing.xs,
    borderWidth: 3,
    borderRadius: radii.pill,
    borderColor: darkColors.text,
  },
  shutterDisc: { flex: 1, borderRadius: radii.pill, backgroundColor: darkColors.text },
  done: { minWidth: 84, borderRadius: radii.pill },
});
