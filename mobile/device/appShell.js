/** A phone app's own files are installed with it, so there is nothing to keep. */
export function keepAppShell() {}
