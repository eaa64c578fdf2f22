import { useEffect, type ReactElement } from 'react';
import { findPiece, isLocked, tempoFor } from '../../content/pieces';
import { useOwnsPremium } from '../appContext';
import { NotFoundScreen } from '../NotFoundScreen';
import type { ScreenProps } from '../routes';
import { Practice } from './Practice';

/** Every session starts here, so this is where locks are enforced. */
export function PracticeScreen({ route, navigation }: ScreenProps<'Practice'>): ReactElement | null {
  const piece = findPiece(route.params.pieceId);
  const ownsPremium = useOwnsPremium();
  const locked = piece !== undefined && isLocked(piece, ownsPremium);

  useEffect(() => {
    if (locked) navigation.replace('Premium');
  }, [locked, navigation]);

  if (!piece) return <NotFoundScreen />;
  if (locked) return null;
  // A link comes with no press, so the player is not ready and a browser allows no sound.
  const openedByLink = route.path !== undefined;
  const bpm = tempoFor(piece, Math.round(Number(route.params.bpm)) || undefined);
  return <Practice key={`${piece.id} ${bpm}`} piece={piece} bpm={bpm} startsAtOnce={!openedByLink} />;
}
