import { addMode, type Mode } from './mode';
import { framesIn, SAMPLE_RATE } from './time';

function render(mode: Mode): number[] {
  const signal = new Float32Array(framesIn(200));
  addMode(signal, mode);
  return [...signal];
}

it('renders a decaying sine', () => {
  const errors = render({ hz: 440, gain: 0.5, decayMs: 50 }).map((value, frame) => {
    const seconds = frame / SAMPLE_RATE;
    return Math.abs(value - 0.5 * Math.exp(-seconds / 0.05) * Math.sin(2 * Math.PI * 440 * seconds));
  });
  expect(Math.max(...errors)).toBeLessThan(1e-6);
});

it('starts sharp and settles on its pitch', () => {
  const signal = render({ hz: 200, startHz: 240, gain: 1, decayMs: 50 });
  const cycleEnds = signal.flatMap((value, frame) =>
    value >= 0 && (signal[frame - 1] ?? 0) < 0 ? [frame] : [],
  );
  const pitches = cycleEnds.map((end, cycle) => SAMPLE_RATE / (end - (cycleEnds[cycle - 1] ?? 0)));
  expect(pitches[0]).toBeGreaterThan(230);
  expect(pitches.at(-1)).toBeCloseTo(200, 0);
});
