import { useMachine } from '@xstate/react';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { EventFrom, SnapshotFrom } from 'xstate';
import type { Piece } from '../../content/pieces';
import { makePlan } from '../../core/plan';
import { createRun } from '../../session/run';
import { sessionMachine, type SessionInput } from '../../session/sessionMachine';
import { attemptOf } from '../../store/attempt';
import { useApp } from '../appContext';

export interface Session {
  state: SnapshotFrom<typeof sessionMachine>;
  send: (event: EventFrom<typeof sessionMachine>) => void;
}

export interface SessionOptions {
  piece: Piece;
  bpm: number;
  startsAtOnce: boolean;
}

export function useSession({ piece, bpm, startsAtOnce }: SessionOptions): Session {
  const { audio, keepAwake, newUuid, settings, history } = useApp();

  const [input] = useState((): SessionInput => {
    const { clickOn, clickVolume, countdownOn } = settings.state.getState();
    const plan = makePlan(piece, bpm, clickOn ? clickVolume : 0);
    const run = createRun(plan, countdownOn);
    return {
      run,
      audio,
      keepAwake,
      calibrationFor: output => settings.state.getState().offsetMs[output],
      async record(startedAt) {
        const taps = run.taps();
        const attempt = attemptOf({ id: newUuid(), piece, plan, taps, startedAt });
        await history.record(attempt, taps);
        return attempt.id;
      },
    };
  });
  const [state, send] = useMachine(sessionMachine, { input });

  useEffect(() => {
    if (startsAtOnce) send({ type: 'start' });
  }, [startsAtOnce, send]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', status => {
      if (status !== 'active') send({ type: 'pause' });
    });
    return () => subscription.remove();
  }, [send]);

  return { state, send };
}
