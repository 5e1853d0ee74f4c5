import { radius } from '../../theme';
import { PIN } from './pinLooks';

/** A disc with its content in the middle. */
export const disc = (side) => ({
  width: side,
  height: side,
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: radius.pill,
});

export const cornerBadge = { ...disc(PIN.badge), position: 'absolute', top: 0, right: 0 };
