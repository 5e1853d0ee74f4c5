import { writes } from '../../stores/engine';
import { confirm } from '../../stores/messages/dialog';
import { showToast } from '../../stores/messages/toast';
import { i18n } from '../../utils/wording/i18n';

const say = (key, values) => i18n.t(`sync.discard.${key}`, values);
const isDeletion = ({ kind }) => kind.startsWith('delete');

/** Discarding a deletion keeps the item, so it must not read as "delete". */
export const discardTitleOf = (op) => say(isDeletion(op) ? 'deletionAction' : 'action');

function describeOutlook(op, { dependantCount: count, mayHaveArrived, isTakenBack }) {
  const doubt = mayHaveArrived && say(isTakenBack ? 'takenBack' : 'mayHaveArrived');
  const warnings = [doubt, count > 0 && say('withDependants', { count })].filter(Boolean);
  return warnings.join(' ') || say(isDeletion(op) ? 'deletion' : 'alone');
}

export async function askToDiscard(op) {
  const outlook = await writes.foreseeDiscard(op.id);
  if (!outlook) return;
  const agreed = await confirm({
    title: say(isDeletion(op) ? 'deletionTitle' : 'title'),
    message: describeOutlook(op, outlook),
    confirmTitle: discardTitleOf(op),
    cancelTitle: say('cancel'),
    destructive: !isDeletion(op),
  });
  if (!agreed) return;
  // The queue has gone on while the question stood.
  const latest = await writes.foreseeDiscard(op.id);
  if (latest?.mayHaveArrived && !outlook.mayHaveArrived && !latest.isTakenBack)
    await askToDiscard(op);
  else if (!(await writes.discard(op.id))) showToast(say('tooLate'));
}
