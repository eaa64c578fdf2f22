import { SNARE, type SampleName } from '../core/sounds';
import { getSample, SAMPLE_RATE } from './samples';
import { framesIn } from './time';

const NAMES: SampleName[] = ['snare', 'click', 'accent'];
const TICKS: SampleName[] = ['click', 'accent'];
const GAINS = [0.6, 0.7, 0.8, 0.9, 1];
const ONSET_THRESHOLD = 0.03;
const SIXTEENTH_AT_180_BPM_MS = 83;

function between(signal: Float32Array, fromMs: number, toMs: number): Float32Array {
  return signal.subarray(framesIn(fromMs), framesIn(toMs));
}

function peak(signal: Float32Array): number {
  return signal.reduce((highest, value) => Math.max(highest, Math.abs(value)), 0);
}

function energy(signal: Float32Array): number {
  return signal.reduce((sum, value) => sum + value * value, 0);
}

function decibels(energyRatio: number): number {
  return 10 * Math.log10(energyRatio);
}

/** One bin of the Fourier transform, by Goertzel's algorithm. */
function energyAt(signal: Float32Array, hz: number): number {
  const coefficient = 2 * Math.cos((2 * Math.PI * hz) / SAMPLE_RATE);
  let last = 0;
  let beforeLast = 0;
  for (const value of signal) {
    const next = value + coefficient * last - beforeLast;
    beforeLast = last;
    last = next;
  }
  return (2 * (last ** 2 + beforeLast ** 2 - coefficient * last * beforeLast)) / signal.length;
}

function bandEnergy(signal: Float32Array, fromHz: number, toHz: number): number {
  let sum = 0;
  for (let hz = fromHz; hz < toHz; hz += SAMPLE_RATE / signal.length) sum += energyAt(signal, hz);
  return sum;
}

function octaveEnergy(signal: Float32Array, centreHz: number): number {
  return bandEnergy(signal, centreHz / Math.SQRT2, centreHz * Math.SQRT2);
}

function strongestHz(signal: Float32Array): number {
  const candidates = Array.from({ length: 200 }, (_, step) => step * 25);
  return candidates.reduce((best, hz) => (energyAt(signal, hz) > energyAt(signal, best) ? hz : best));
}

function framesAboveThreshold(signal: Float32Array, gain: number): number[] {
  return [...signal].flatMap((value, frame) => (Math.abs(value * gain) > ONSET_THRESHOLD ? [frame] : []));
}

/** An upper bound on the peak of any number of hits that are `gapMs` or more apart, evenly or not. */
function worstRollPeak(signal: Float32Array, gapMs: number): number {
  const gap = framesIn(gapMs);
  const levels = signal.map(Math.abs);
  const worstFrom = new Float32Array(signal.length + gap);
  for (let frame = signal.length - 1; frame >= 0; frame--) {
    const withEarlierHits = (levels[frame] ?? 0) + (worstFrom[frame + gap] ?? 0);
    worstFrom[frame] = Math.max(withEarlierHits, worstFrom[frame + 1] ?? 0);
  }
  return peak(worstFrom);
}

describe.each(NAMES)('the %s sample', name => {
  const sample = getSample(name);

  it('is synthesised once', () => {
    expect(getSample(name)).toBe(sample);
  });

  it('is the same on every launch', () => {
    jest.isolateModules(() => {
      const relaunched = jest.requireActual<typeof import('./samples')>('./samples').getSample(name);
      expect(relaunched).not.toBe(sample);
      expect(relaunched).toEqual(sample);
    });
  });

  it('has no silence before its attack', () => {
    expect(peak(sample.subarray(0, 2))).toBeGreaterThan(0.05);
  });

  it.each(GAINS)('is a single onset to a recorder at gain %d', gain => {
    const loudFrames = framesAboveThreshold(sample, gain);
    const gaps = loudFrames.map((frame, index) => frame - (loudFrames[index - 1] ?? 0));
    expect(Math.max(...gaps)).toBeLessThan(framesIn(10));
  });

  it('fades to exactly zero in time', () => {
    expect(sample.length).toBeLessThanOrEqual(framesIn(name === 'snare' ? 350 : 50));
    expect(peak(sample.subarray(-framesIn(1)))).toBeLessThan(0.0005);
    expect(peak(sample.subarray(-1))).toBe(0);
  });

  it('has no DC offset', () => {
    expect(sample.reduce((sum, value) => sum + value, 0) / sample.length).toBeCloseTo(0, 4);
  });
});

describe('the snare', () => {
  const snare = getSample('snare');

  it.each([
    [125, -18.6],
    [250, -1.7],
    [500, -7],
    [1000, -12.1],
    [2000, -17.8],
    [4000, -17],
    [8000, -19.8],
  ])("has a %d Hz octave within 3 dB of a recorded snare's share", (hz, recordedDb) => {
    const shareDb = decibels(octaveEnergy(snare, hz) / energy(snare));
    expect(Math.abs(shareDb - recordedDb)).toBeLessThan(3);
  });

  it('loses its highs before its ring', () => {
    const fallDb = (hz: number): number =>
      decibels(octaveEnergy(between(snare, 30, 80), hz) / octaveEnergy(between(snare, 170, 220), hz));
    expect(fallDb(8000)).toBeGreaterThan(fallDb(500) + 6);
  });

  it('stays loud on a speaker that gives nothing under 400 Hz', () => {
    const hit = between(snare, 0, SIXTEENTH_AT_180_BPM_MS);
    expect(decibels(bandEnergy(hit, 400, 12_000) / hit.length)).toBeGreaterThan(-24);
  });

  it('is out of the way by the next sixteenth at 180 BPM', () => {
    const underNextHit = between(snare, SIXTEENTH_AT_180_BPM_MS, SIXTEENTH_AT_180_BPM_MS + 20);
    expect(decibels(energy(underNextHit) / energy(between(snare, 0, 20)))).toBeLessThan(-18);
  });
});

describe('the metronome', () => {
  it.each(TICKS)('starts the %s on the same frame at every gain', name => {
    for (const gain of GAINS) expect(framesAboveThreshold(getSample(name), gain)[0]).toBe(1);
  });

  it.each(TICKS)('keeps the %s above a simultaneous snare in its own octave', name => {
    const tick = between(getSample(name), 0, 20);
    const snare = between(getSample('snare'), 0, 20);
    const hz = strongestHz(tick);
    expect(decibels(octaveEnergy(tick, hz) / octaveEnergy(snare, hz))).toBeGreaterThan(6);
  });

  it('makes the accent higher and a little louder than the click', () => {
    const accent = getSample('accent');
    const click = getSample('click');
    const louderDb = decibels(energy(accent) / energy(click));
    expect(strongestHz(accent)).toBeGreaterThan(1.2 * strongestHz(click));
    expect(louderDb).toBeGreaterThan(1);
    expect(louderDb).toBeLessThan(4);
  });
});

describe.each(['left', 'right'] as const)('the %s channel', channel => {
  const snare = getSample('snare');
  const tickPeak = Math.max(...TICKS.map(name => peak(getSample(name))));

  it('holds sixteenths in both hands and a tick at every alignment', () => {
    const bothHands = SNARE.L[channel] + SNARE.R[channel];
    expect(bothHands * worstRollPeak(snare, SIXTEENTH_AT_180_BPM_MS) + tickPeak).toBeLessThan(1);
  });

  it('holds an endless roll of centred hits 35 ms or more apart and a tick', () => {
    expect(SNARE.any[channel] * worstRollPeak(snare, 35) + tickPeak).toBeLessThan(1);
  });

  it('holds two centred hits and a tick at every alignment', () => {
    expect(2 * SNARE.any[channel] * peak(snare) + tickPeak).toBeLessThan(1);
  });
});
