import { i18n } from './i18n';

export function describeOp({ kind, payload }) {
  if (kind === 'check') return i18n.t(`sync.verdicts.${payload.verdict}`);
  if (kind === 'favorite' && !payload.isFavorite) return i18n.t('sync.kinds.unfavorite');
  return i18n.t(`sync.kinds.${kind}`, { stars: payload.stars });
}

/** What the driver typed, so that it can be read and copied even if its spot is gone. */
export function typedTextOf({ kind, payload }) {
  const { address, description, text, displayName } = payload;
  const typed = [kind === 'editSpot' && address, description, text, displayName];
  return typed.filter(Boolean).join('\n');
}

function errorWords(code) {
  return i18n.t([`sync.errors.${code}`, `common.errors.${code}`, 'common.errors.unknown']);
}

/** Why `op` has not gone. `heldIds` are the ops that wait for another. */
export function describeWhyUnsent(op, { online, expired, heldIds }) {
  if (op.state !== 'pending') return errorWords(op.lastError);
  if (expired) return i18n.t('sync.reasons.expired');
  if (online === false) return i18n.t('sync.reasons.offline');
  if (op.progress !== undefined) {
    return i18n.t('sync.reasons.uploading', { percent: Math.round(op.progress * 100) });
  }
  if (op.attempts > 0) {
    return i18n.t('sync.reasons.retrying', { error: errorWords(op.lastError), tried: op.attempts });
  }
  return i18n.t(heldIds.has(op.id) ? 'sync.reasons.held' : 'sync.reasons.sending');
}
