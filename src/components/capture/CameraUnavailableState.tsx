import type { ReactNode } from "react";

import { ActionButton } from "../base/ActionButton";
import { EmptyState } from "../base/EmptyState";
import { ScreenHeader } from "../base/ScreenHeader";
import { ScreenLayout } from "../base/ScreenLayout";

const CAUSE_TEXTS = {
  denied: {
    title: "Tuckaway can't use the camera",
    message:
      "Allow the camera in your settings to take photos and scan pages, or choose pictures that you already have.",
    resolveLabel: "Open settings",
  },
  failed: {
    title: "The camera didn't start",
    message: "Another app may be using it. Try again, or choose pictures that you already have.",
    resolveLabel: "Try again",
  },
};

type CameraUnavailableStateProps = {
  cause: keyof typeof CAUSE_TEXTS;
  isCapturing: boolean;
  onResolve: () => void;
  onPickImages: () => void;
  /** Set when the draft already has pages. */
  onDone?: () => void;
  onClose: () => void;
};

export function CameraUnavailableState(props: CameraUnavailableStateProps): ReactNode {
  const { cause, isCapturing, onResolve, onPickImages, onDone, onClose } = props;
  const { title, message, resolveLabel } = CAUSE_TEXTS[cause];
  return (
    <ScreenLayout>
      <ScreenHeader onBack={onClose} />
      <EmptyState icon="camera-outline" title={title} message={message}>
        <ActionButton label={resolveLabel} onPress={onResolve} />
        <ActionButton
          variant="secondary"
          icon="images-outline"
          label="Choose from library"
          isBusy={isCapturing}
          onPress={onPickImages}
        />
        {onDone && (
          <ActionButton
            variant="text"
            label="Review your pages"
            disabled={isCapturing}
            onPress={onDone}
          />
        )}
      </EmptyState>
    </ScreenLayout>
  );
}
