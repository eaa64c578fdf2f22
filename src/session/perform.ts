import type { AudioLoss, AudioStream, OutputKind } from '../ports/audioEngine';
import type { Services } from '../ports/services';
import type { Run, RunStage } from './run';

export interface Performance extends Pick<Services, 'audio' | 'keepAwake'> {
  run: Run;
  calibrationFor: (output: OutputKind) => number;
}

export type PerformanceEvent =
  { type: `run.${RunStage}` } | { type: 'audio.lost'; loss: AudioLoss } | { type: 'audio.failed' };

// Only for what is shown: the Miss deadline, the count and the ending. No sound or grade depends on it.
const TICK_MS = 10;

/** Opens audio and drives the run on it, until the returned function pauses the run and frees the device. */
export function perform(
  { run, audio, keepAwake, calibrationFor }: Performance,
  report: (event: PerformanceEvent) => void,
): () => void {
  const letScreenSleep = keepAwake();
  let stream: AudioStream | undefined;
  let ticker: ReturnType<typeof setInterval> | undefined;
  let stage: RunStage | undefined;
  let isStopped = false;

  function tick(): void {
    const next = run.advance(audio.now());
    if (next === stage) return;
    stage = next;
    report({ type: `run.${next}` });
  }

  function begin(opened: AudioStream): void {
    if (isStopped) return opened.close();
    stream = opened;
    run.start(opened, calibrationFor(opened.output));
    ticker = setInterval(tick, TICK_MS);
    tick();
  }

  audio
    .open(loss => report({ type: 'audio.lost', loss }))
    .then(begin)
    .catch(() => report({ type: 'audio.failed' }));

  return () => {
    isStopped = true;
    clearInterval(ticker);
    run.pause(audio.now());
    stream?.close();
    letScreenSleep();
  };
}
