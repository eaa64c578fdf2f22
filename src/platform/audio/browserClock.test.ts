import { createBrowserClock } from './browserClock';

const STARTED_AT = 5000;
const BLOCK_MS = 128 / 48;

const BROWSERS = {
  Chromium: ({ renderedMs, latencyMs }) => ({
    outputStreamMs: Math.max(0, renderedMs - latencyMs),
    outputHostMs: STARTED_AT + renderedMs,
    // It states its latency only coarsely, so only its timestamps give the right answer.
    outputLatencyMs: latencyMs - 6,
  }),
  Firefox: ({ hostMs, renderedMs, latencyMs }) => ({
    outputStreamMs: Math.max(0, renderedMs - latencyMs),
    outputHostMs: hostMs - latencyMs,
    outputLatencyMs: latencyMs,
  }),
  'Safari, with timestamps that barely advance': ({ hostMs, renderedMs, latencyMs }) => ({
    outputStreamMs: renderedMs / 48_000,
    outputHostMs: hostMs,
    baseLatencyMs: latencyMs,
    outputLatencyMs: 0,
  }),
  'WebKitGTK, whose host times run at double speed': ({ renderedMs, latencyMs }) => ({
    outputStreamMs: renderedMs,
    outputHostMs: STARTED_AT + 2 * renderedMs,
    baseLatencyMs: latencyMs,
    outputLatencyMs: 0,
  }),
  'a browser whose timestamps stay at zero': ({ latencyMs }) => ({
    outputStreamMs: 0,
    outputHostMs: 0,
    outputLatencyMs: latencyMs,
  }),
};

function clockAfter(browser, latencyMs, durationMs) {
  const clock = createBrowserClock();
  for (let elapsed = 0; elapsed <= durationMs; elapsed += 20.3) {
    const moment = { hostMs: STARTED_AT + elapsed, renderedMs: Math.floor(elapsed / BLOCK_MS) * BLOCK_MS };
    clock.add({ ...moment, baseLatencyMs: 0, ...BROWSERS[browser]({ ...moment, latencyMs }) });
  }
  return clock;
}

describe.each(Object.keys(BROWSERS))('%s', browser => {
  test.each([12, 40, 250])('finds when audio is heard through %d ms of latency', latencyMs => {
    expect(clockAfter(browser, latencyMs, 2000).zeroMs()).toBeCloseTo(STARTED_AT + latencyMs, 0);
  });

  test('has no clock until the stream has run for a while', () => {
    expect(clockAfter(browser, 40, 60).zeroMs()).toBeNaN();
  });
});
