import { distanceMetres, formatCoordinates, WRITABLE_SPOT_FIELDS } from '@free-parking-map/rules';
import { describeConditions } from './conditionWords';
import { formatDateTime, formatDistance } from './format';
import { i18n } from './i18n';

export function describeOp({ kind, payload }) {
  if (kind === 'check') return i18n.t(`sync.verdicts.${payload.verdict}`);
  if (kind === 'favorite' && 'name' in payload) return i18n.t('sync.kinds.favoriteName');
  if (kind === 'favorite' && !payload.isFavorite) return i18n.t('sync.kinds.unfavorite');
  return i18n.t(`sync.kinds.${kind}`, { stars: payload.stars });
}

const describeKind = (kind) => i18n.t(`common.kinds.${kind}`);

const describeReason = ({ reason }) => reason && i18n.t(`trust.reasons.${reason}`);

function describeValue(name, value) {
  if (name === 'kind') return describeKind(value);
  return name === 'conditions' ? describeConditions(value) : String(value);
}

function describeEdit({ payload, before = {} }) {
  const say = (key, values) => i18n.t(`sync.changes.${key}`, values);
  function describeField(name) {
    if (name === 'lon') return null;
    if (name === 'lat') {
      return 'lat' in before
        ? say('moved', { distance: formatDistance(distanceMetres(before, payload)) })
        : say('position', { position: formatCoordinates(payload) });
    }
    const now = describeValue(name, payload[name]) || say('none');
    const showsBefore = name === 'kind' && before.kind;
    const value = showsBefore
      ? say('replaced', { before: describeKind(before.kind), value: now })
      : now;
    return say('field', { name: say(`names.${name}`), value });
  }
  return WRITABLE_SPOT_FIELDS.filter((name) => name in payload).map(describeField);
}

/** What `op` says or changes, as lines that can be read and copied even if its spot is gone. */
export function describeChange(op) {
  const { kind, payload, before } = op;
  const lines = {
    createSpot: () => [
      describeKind(payload.kind),
      describeConditions(payload.conditions),
      payload.description,
    ],
    editSpot: () => describeEdit(op),
    check: () => [describeReason(payload)],
    checkReason: () => [describeReason(payload)],
    deleteComment: () => [before?.text],
    report: () => [i18n.t(`moderation.reasons.${payload.reason}`), payload.text],
  }[kind]?.() ?? [payload.text, payload.displayName];
  return lines.filter(Boolean);
}

/** The server's own reason, in the driver's language where the app knows it. */
function describeLastError({ lastError, refusal }) {
  const isExplained = lastError !== 'invalid' || refusal;
  const keys = [
    `sync.problems.${refusal?.problem}`,
    ...(isExplained ? [`sync.errors.${lastError}`] : []),
    `common.errors.${lastError}`,
    'common.errors.unknown',
  ];
  return i18n.t(keys, { ...refusal });
}

export const describeEndOfWait = ({ wait }) => formatDateTime(wait.from + wait.ms);

/** Why `op` has not gone. `pause` is the op that the server has told to wait, for its whole kind. */
export function describeWhyUnsent(op, { online, expired, isDue, pause }) {
  const say = (key, values) => i18n.t(`sync.reasons.${key}`, values);
  if (op.state !== 'pending') return describeLastError(op);
  if (expired) return say('expired');
  if (pause) return say(pause.lastError, { time: describeEndOfWait(pause) });
  if (online === false) return say('offline');
  if (op.progress !== undefined)
    return say('uploading', { percent: Math.round(op.progress * 100) });
  if (isDue) return say('sending');
  if (op.lastError === 'blocked') return say('blocked');
  if (op.lastError === 'check_too_soon') return say(op.lastError, { time: describeEndOfWait(op) });
  if (op.attempts > 0) return say('retrying', { error: describeLastError(op), tried: op.attempts });
  return say(op.wait ? 'sending' : 'held');
}
