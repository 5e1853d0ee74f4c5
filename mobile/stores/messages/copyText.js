import { setStringAsync } from 'expo-clipboard';
import { showError, showToast } from './toast';

/** Puts `text` on the clipboard, and says `doneMessage`, or that it failed. */
export const copyText = (text, doneMessage) =>
  setStringAsync(text).then(
    (isCopied) => (isCopied ? showToast(doneMessage) : showError()),
    showError,
  );
