import type { TFunction } from 'i18next';
import type { Piece } from '../content/pieces';
import type { LocalDate } from '../core/days';
import { roundMs } from '../core/grades';

export const formatNumber = (t: TFunction, value: number): string => t('units.number', { value });

export const formatMs = (t: TFunction, ms: number): string =>
  t('units.ms', { value: formatNumber(t, roundMs(ms)) });

/** "+23 ms", "−8 ms", "0 ms" */
export function formatSignedMs(t: TFunction, ms: number): string {
  const whole = roundMs(ms);
  const sign = whole > 0 ? '+' : whole < 0 ? '−' : '';
  return t('units.ms', { value: sign + formatNumber(t, Math.abs(whole)) });
}

/** "+23 ms late", "−8 ms early", "0 ms" */
export function formatOffset(t: TFunction, offsetMs: number): string {
  const offset = formatSignedMs(t, offsetMs);
  if (offsetMs === 0) return offset;
  return t(offsetMs > 0 ? 'timing.offsetLate' : 'timing.offsetEarly', { offset });
}

/** A date string parses as midnight UTC, so the catalogues format it in UTC too. */
export const formatDate = (t: TFunction, date: LocalDate, style: 'full' | 'weekdayInitial'): string =>
  t(`dates.${style}`, { date: new Date(date) });

export function pieceTitle(t: TFunction, piece: Piece): string {
  if (piece.kind === 'advanced') return t(piece.title, { left: piece.leftHits, right: piece.rightHits });
  return t(piece.title);
}
