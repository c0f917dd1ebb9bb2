import { create } from "zustand";

import { dismissToast } from "./feedbackStore";

export const useCaptureSheetStore = create<{ isOpen: boolean }>(() => ({ isOpen: false }));

export function openCaptureSheet(): void {
  // A toast is drawn above every sheet.
  dismissToast();
  useCaptureSheetStore.setState({ isOpen: true });
}

export function closeCaptureSheet(): void {
  useCaptureSheetStore.setState({ isOpen: false });
}
