// Each edit of a spot is an op of its own, so that one can be discarded without the others.
import { isSamePoint, pick, WRITABLE_SPOT_FIELDS } from '@free-parking-map/rules';
import { byOrder, createdId, isStopped } from './kinds';
import { asUntried } from './outcomes';

const ANSWER = ['allowDuplicate', 'distinctFrom'];

/** `changes` laid over `fields`. An answer to "Same place?" holds only for the place that got it. */
function amended(fields, changes) {
  const moves = 'lat' in changes && !isSamePoint(fields, changes);
  const { allowDuplicate, distinctFrom, ...unanswered } = fields;
  return { ...(moves ? unanswered : fields), ...changes };
}

/**
 * An unsent create takes an edit too, as the edit may fix what got it refused. The edit is
 * queued all the same: the create may have arrived already, and its replay changes nothing.
 */
export function withEditedCreate(edit, itemId, unsent) {
  const create = unsent.find((op) => createdId(op) === itemId);
  if (!create) return [edit];
  const unedited = unsent.find((op) => op.unedited?.id === itemId)?.unedited ?? create.payload;
  const payload = amended(create.payload, edit.payload);
  return [asUntried({ ...create, payload }), { ...edit, unedited }];
}

/** The unsent create that took `edit`, as it would be without it. */
export function withoutEdit(edit, unsent) {
  const id = edit.unedited?.id;
  const create = id && unsent.find((op) => createdId(op) === id);
  if (!create) return [];
  const others = unsent.filter((op) => op !== edit && op.unedited?.id === id);
  const payload = others.map((op) => op.payload).reduce(amended, edit.unedited);
  const answer = isSamePoint(payload, create.payload) && pick(create.payload, ANSWER);
  return [asUntried({ ...create, payload: { ...payload, ...answer } })];
}

const overlap = (one, other) =>
  one.spotId === other.spotId &&
  WRITABLE_SPOT_FIELDS.some((name) => name in one.payload && name in other.payload);

/**
 * Adds to a change of `ops` what keeps an old edit from undoing a newer one. Waiting edits go in
 * order, but a stopped one would be overtaken, so a later edit of the same field takes it along.
 */
export function keepEditsInOrder(ops, { put = [], remove = [] } = {}) {
  const changed = new Map(put.map((op) => [op.id, op]));
  const removed = [...remove];
  const isKept = ({ id }) => !changed.has(id) && !remove.some((op) => op.id === id);
  const isEdit = (op) => op.kind === 'editSpot' && op.state !== 'sent';
  const edits = [...ops.filter(isEdit).filter(isKept), ...put.filter(isEdit)].sort(byOrder);

  for (const [index, edit] of edits.entries()) {
    const at = isStopped(edit) ? edits.findIndex((op, n) => n > index && overlap(edit, op)) : -1;
    if (at < 0) continue;
    const later = edits[at];
    edits[at] = {
      ...later,
      payload: amended(edit.payload, later.payload),
      before: { ...later.before, ...edit.before },
      displaced: [...(later.displaced ?? []), edit],
    };
    changed.set(later.id, edits[at]).delete(edit.id);
    removed.push(edit);
  }
  return { put: [...changed.values()], remove: removed };
}
