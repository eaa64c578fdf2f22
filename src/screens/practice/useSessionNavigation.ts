import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import type { ScreenProps } from '../routes';
import type { Session } from './useSession';

/** Only finishing and Quit leave a session. Back, or a link that covers the screen, pauses it. */
export function useSessionNavigation({ state, send }: Session): void {
  const navigation = useNavigation<ScreenProps<'Practice'>['navigation']>();
  const { attemptId } = state.context;
  const hasQuit = state.matches('quit');
  const isUnderWay = !state.matches('idle') && !state.matches('finished') && !hasQuit;

  usePreventRemove(isUnderWay, () => send({ type: 'pause' }));

  useEffect(() => navigation.addListener('blur', () => send({ type: 'pause' })), [navigation, send]);

  useEffect(() => {
    if (attemptId) navigation.replace('Result', { attemptId });
    else if (hasQuit) navigation.goBack();
  }, [attemptId, hasQuit, navigation]);
}
