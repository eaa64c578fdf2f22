import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { Run } from '../../session/run';
import { MeterMark, TimingMeter } from '../../ui/TimingMeter';

const FADE_PER_TAP = 0.11;

export function RecentTaps({ run }: { run: Run }): ReactElement {
  return (
    <TimingMeter>
      <Marks run={run} />
    </TimingMeter>
  );
}

function Marks({ run }: { run: Run }): ReactElement[] {
  const offsets = useStore(run.view, view => view.recentOffsetsMs);
  return offsets.map((offsetMs, age) => (
    <MeterMark key={age} offsetMs={offsetMs} opacity={1 - age * FADE_PER_TAP} />
  ));
}
