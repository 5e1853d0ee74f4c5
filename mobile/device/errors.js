/** An error that the app can put into words by its `code`. */
export function codedError(code, message, fields) {
  return Object.assign(new Error(message), { code }, fields);
}

/** Platforms word a full disk in many ways, and it is the only cause that a driver can fix. */
export function rejectAsFull(cause) {
  throw codedError('storage_full', 'The device has no room to save this.', { cause });
}

export function downloadError(status, cause) {
  return codedError('network', 'The file did not arrive.', { status, cause });
}
