import { invariant, isEqual } from "es-toolkit";
import { useState, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { ActionButton } from "../../components/base/ActionButton";
import { ScreenHeader } from "../../components/base/ScreenHeader";
import { ScreenLayout } from "../../components/base/ScreenLayout";
import { rotateCrop, rotateSize } from "../../components/capture/cropGeometry";
import { CropOverlay } from "../../components/capture/CropOverlay";
import { CropSteppers } from "../../components/capture/CropSteppers";
import { MeasuredFrame } from "../../components/capture/MeasuredFrame";
import { useCaptureContext } from "../../hooks/capture/useCaptureContext";
import { useCaptureDraft } from "../../hooks/capture/useCaptureDrafts";
import { useShowWriteError } from "../../hooks/capture/useShowWriteError";
import { useDiscardConfirmation } from "../../hooks/useDiscardConfirmation";
import { updatePage } from "../../services/capture/pageEdits";
import { MAX_CONTENT_WIDTH, spacing } from "../../theme/tokens";
import { NO_CROP } from "../../types/captureDraft";
import type { RootScreenProps } from "../../types/navigation";
import { DraftPageImage } from "./DraftPageImage";

export function PageCropScreen({ navigation, route }: RootScreenProps<"PageCrop">): ReactNode {
  const { draftId, pageId } = route.params;
  const context = useCaptureContext();
  const showWriteError = useShowWriteError();
  const page = useCaptureDraft(draftId).pages.find(({ id }) => id === pageId);
  invariant(page?.imageSize, `pageId=${pageId} is missing or has not been resized`);
  const { rotationDegrees } = page;

  // The user crops the page as it is shown, rotated; the draft stores the crop before rotation.
  const rotatedSize = rotateSize(page.imageSize, rotationDegrees);
  const storedCrop = rotateCrop(page.crop, rotationDegrees);
  const [crop, setCrop] = useState(storedCrop);
  const [areSteppersShown, setAreSteppersShown] = useState(false);
  const allowExit = useDiscardConfirmation({
    hasUnsavedWork: !isEqual(crop, storedCrop),
    title: "Discard this crop?",
    message: "The picture will stay as it was.",
  });

  function applyCrop(): void {
    const changes = { crop: rotateCrop(crop, 360 - rotationDegrees) };
    updatePage(context, draftId, pageId, () => changes).catch(showWriteError);
    allowExit();
    navigation.goBack();
  }

  return (
    <ScreenLayout>
      <ScreenHeader title="Crop" onBack={navigation.goBack}>
        <ActionButton label="Done" onPress={applyCrop} />
      </ScreenHeader>
      <MeasuredFrame style={styles.frame}>
        {(frameSize) => (
          <CropOverlay imageSize={rotatedSize} frameSize={frameSize} crop={crop} onChange={setCrop}>
            <DraftPageImage draftId={draftId} page={{ ...page, crop: NO_CROP }} variant="image" />
          </CropOverlay>
        )}
      </MeasuredFrame>
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.footer}
        contentContainerStyle={styles.footerContent}
      >
        <View style={styles.actions}>
          <ActionButton
            variant="text"
            icon="scan-outline"
            label="Reset"
            disabled={isEqual(crop, NO_CROP)}
            onPress={() => setCrop(NO_CROP)}
          />
          <ActionButton
            variant="text"
            icon="options-outline"
            label="Adjust with buttons"
            aria-expanded={areSteppersShown}
            onPress={() => setAreSteppersShown(!areSteppersShown)}
          />
        </View>
        {areSteppersShown && <CropSteppers crop={crop} onChange={setCrop} />}
      </ScrollView>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  // The margin keeps the handles clear of Android's back gesture.
  frame: { marginHorizontal: spacing.md },
  footer: {
    flexGrow: 0,
    alignSelf: "center",
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH,
    maxHeight: "40%",
  },
  footerContent: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  actions: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between" },
});
