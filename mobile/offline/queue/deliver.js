import { noAnswer } from '../../api/client';
import { codedError } from '../../device/errors';
import { OP_KINDS } from './kinds';

async function formWithFile(files, fields, path) {
  if (!(await files.exists(path))) {
    throw codedError('file_missing', 'The photo is no longer on the device.', { status: 400 });
  }
  const form = new FormData();
  Object.entries(fields ?? {}).forEach(([name, value]) => form.append(name, value));
  form.append('file', await files.uploadPart(path));
  return form;
}

/** Makes the call for `op`, and gives what the overlay needs from the answer. */
export async function deliver({ request, files }, op, options) {
  const { call, removes } = OP_KINDS[op.kind];
  const [method, path, fields] = call(op);
  const body = op.payload.path ? await formWithFile(files, fields, op.payload.path) : fields;
  // With the key, a replayed edit cannot undo one made since on another phone.
  const headers = { 'Idempotency-Key': op.id };
  try {
    const answer = await request({ method, path, body, headers, ...options });
    if (answer !== null && !answer.id && !answer.spot) throw noAnswer();
    const { ratingSum, ratingCount, updatedAt, nextCheckAt, avatarUrl } = answer ?? {};
    return { ratingSum, ratingCount, updatedAt, nextCheckAt, avatarUrl };
  } catch (error) {
    if (removes && error.code === 'not_found') return {};
    throw error;
  }
}
