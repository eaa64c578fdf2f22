import { useEffect, useState, type ReactElement } from 'react';
import { findPiece } from '../../content/pieces';
import type { Attempt } from '../../store/attempt';
import { useApp } from '../appContext';
import { NotFoundScreen } from '../NotFoundScreen';
import type { ScreenProps } from '../routes';
import { Result } from './Result';

export function ResultScreen({ route, navigation }: ScreenProps<'Result'>): ReactElement | null {
  const { attemptId } = route.params;
  const { history } = useApp();
  const [lookup, setLookup] = useState<{ attemptId: string; attempt?: Attempt }>();

  useEffect(() => {
    history.findAttempt(attemptId).then(
      attempt => setLookup({ attemptId, attempt }),
      () => setLookup({ attemptId }),
    );
  }, [history, attemptId]);

  if (lookup?.attemptId !== attemptId) return null;
  const { attempt } = lookup;
  const piece = attempt && findPiece(attempt.pieceId);
  if (!piece) return <NotFoundScreen missing="result" />;
  return (
    <Result
      attempt={attempt}
      piece={piece}
      onRetry={() => navigation.replace('Practice', { pieceId: piece.id, bpm: attempt.bpm })}
      onBack={() => navigation.goBack()}
    />
  );
}
