import { create } from "zustand";

export type Toast = { message: string; action?: { label: string; onPress: () => void } };

export type ConfirmationRequest = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};

type FeedbackState = {
  toast: Toast | null;
  /** Distinguishes consecutive toasts, so that each gets its full duration. */
  toastCount: number;
  confirmation: (ConfirmationRequest & { resolve: (isConfirmed: boolean) => void }) | null;
};

export const useFeedbackStore = create<FeedbackState>(() => ({
  toast: null,
  toastCount: 0,
  confirmation: null,
}));

export function showToast(message: string, action?: Toast["action"]): void {
  useFeedbackStore.setState(({ toastCount }) => ({
    toast: { message, action },
    toastCount: toastCount + 1,
  }));
}

export function dismissToast(): void {
  useFeedbackStore.setState({ toast: null });
}

/** Resolves with false when the user cancels or dismisses the dialog. */
export function requestConfirmation(request: ConfirmationRequest): Promise<boolean> {
  resolveConfirmation(false);
  return new Promise((resolve) =>
    useFeedbackStore.setState({ confirmation: { ...request, resolve } }),
  );
}

export function resolveConfirmation(isConfirmed: boolean): void {
  useFeedbackStore.getState().confirmation?.resolve(isConfirmed);
  useFeedbackStore.setState({ confirmation: null });
}
