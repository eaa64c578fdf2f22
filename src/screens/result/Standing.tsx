import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Piece } from '../../content/pieces';
import { formatNumber } from '../../i18n/format';
import type { Attempt } from '../../store/attempt';
import { useBests } from '../appContext';
import { useToday } from '../useToday';
import { Figure, FigureRow } from './Figure';

/** What the score is to be compared with. */
export function Standing({ attempt, piece }: { attempt: Attempt; piece: Piece }): ReactElement {
  const { t } = useTranslation();
  const { byPiece, byDay } = useBests();
  const today = useToday();
  // An attempt that is not saved yet is not among the bests.
  const best = (stored = 0): string => formatNumber(t, Math.max(stored, attempt.score));
  return (
    <FigureRow>
      {piece.kind === 'drill' ? (
        <Figure
          testID="result-day-best"
          label={t(attempt.localDate === today ? 'common.todaysBest' : 'result.thatDaysBest')}
          value={best(byDay[attempt.localDate]?.[piece.difficulty])}
        />
      ) : (
        <Figure testID="result-stars" label={t('result.starsLabel')} value={formatNumber(t, attempt.stars)} />
      )}
      <Figure testID="result-best" label={t('result.best')} value={best(byPiece[piece.id])} />
    </FigureRow>
  );
}
