import { create } from 'zustand';
import { describeError } from '../../utils/wording/problems';

/** `aboveFoot` is set by a screen that wants toasts at its foot: how far above the edge they stand. */
export const useToast = create(() => ({ toast: null, aboveFoot: null }));

/** `action` is `{ title, onPress }`. */
export function showToast(message, { action, durationMs = 4000, isError } = {}) {
  useToast.setState({ toast: { message, action, durationMs, isError } });
}

export function showError(error) {
  showToast(describeError(error), { durationMs: 7000, isError: true });
}

export function hideToast() {
  useToast.setState({ toast: null });
}

/** Takes back the toast whose action is `onPress`, and leaves any other. */
export function withdrawOffer(onPress) {
  if (useToast.getState().toast?.action?.onPress === onPress) hideToast();
}
