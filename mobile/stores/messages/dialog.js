import { create } from 'zustand';

export const useDialogs = create(() => ({ dialogs: [] }));

/**
 * Asks a question, after any already asked. Each option is
 * `{ value, title, icon?, destructive?, selected? }`. Gives its value, or undefined on cancel.
 */
export function choose({ title, message, options, cancelTitle }) {
  return new Promise((resolve) => {
    const dialog = { title, message, options, cancelTitle, resolve };
    useDialogs.setState(({ dialogs }) => ({ dialogs: [...dialogs, dialog] }));
  });
}

export async function confirm({ confirmTitle, destructive, ...question }) {
  const options = [{ value: true, title: confirmTitle, destructive }];
  return (await choose({ ...question, options })) === true;
}

export function answerDialog(dialog, value) {
  useDialogs.setState(({ dialogs }) => ({ dialogs: dialogs.filter((other) => other !== dialog) }));
  dialog.resolve(value);
}
