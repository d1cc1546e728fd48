import fc from 'fast-check';
import * as v from 'valibot';
import { sessionStateSchema } from '../../protocol/sessionState';
import { getElapsedMs } from '../../src/timer/elapsed';
import { createRun } from '../../src/timer/run';
import { applyControl } from '../../src/timer/transitions';
import { PROPERTY_OPTIONS } from '../support/arbitraries';
import {
  createCountdown,
  POMODORO,
  STOPWATCH,
  TABATA,
} from '../support/setups';

/** Each event is [type, tap time, arrival time]. The arrival defaults to the tap. */
function applyEvents(setup, ...events) {
  let result = {
    run: createRun(
      { ...setup, title: null, guestsCanControl: true },
      'ABCDEF',
      'host',
      0,
    ),
  };
  for (const [type, tapMs, arrivalMs = tapMs] of events) {
    result = applyControl(
      result.run,
      { type, sentAtHostMs: tapMs, byDeviceId: 'host', baseVersion: 0 },
      'Host',
      arrivalMs,
    );
  }
  return { ...result.run.state, refusal: result.refusal };
}

describe('start and pause', () => {
  test('paused time is not counted', () => {
    const state = applyEvents(
      STOPWATCH,
      ['start', 0],
      ['pause', 1000],
      ['start', 5000],
    );
    expect(getElapsedMs(state, 5500)).toBe(1500);
  });

  test('a pause takes effect at its tap, not its arrival', () => {
    expect(
      applyEvents(STOPWATCH, ['start', 0], ['pause', 11_500, 11_900])
        .accumulatedMs,
    ).toBe(11_500);
  });

  test('a timestamp in the future is capped at the arrival', () => {
    expect(
      applyEvents(STOPWATCH, ['start', 0], ['pause', 99_000, 2000])
        .accumulatedMs,
    ).toBe(2000);
  });

  test('the earlier of two pauses wins when it arrives second', () => {
    expect(
      applyEvents(
        STOPWATCH,
        ['start', 0],
        ['pause', 5100],
        ['pause', 5000, 5400],
      ).accumulatedMs,
    ).toBe(5000);
  });

  test('the later of two pauses changes nothing', () => {
    expect(
      applyEvents(STOPWATCH, ['start', 0], ['pause', 5000], ['pause', 5100]),
    ).toMatchObject({ accumulatedMs: 5000, version: 2 });
  });

  test('a paused total is never below a lap', () => {
    expect(
      applyEvents(STOPWATCH, ['start', 0], ['lap', 5200], ['pause', 5000, 5400])
        .accumulatedMs,
    ).toBe(5200);
  });

  test('a start never takes effect before the preceding pause', () => {
    expect(
      applyEvents(
        STOPWATCH,
        ['start', 0],
        ['pause', 5000],
        ['start', 4000, 6000],
      ).anchorMs,
    ).toBe(5000);
  });

  test('a second start does not increment the version', () => {
    expect(applyEvents(STOPWATCH, ['start', 0], ['start', 100])).toMatchObject({
      anchorMs: 0,
      version: 1,
    });
  });

  test('a finished countdown cannot be started', () => {
    expect(
      applyEvents(createCountdown(5000), ['start', 0], ['start', 9000]),
    ).toMatchObject({ status: 'finished', accumulatedMs: 5000 });
  });
});

describe('reset', () => {
  test('clears the time and the laps and begins a new run', () => {
    expect(
      applyEvents(STOPWATCH, ['start', 0], ['lap', 10], ['reset', 20]),
    ).toMatchObject({ status: 'idle', accumulatedMs: 0, laps: [], runId: 1 });
  });
});

describe('lap', () => {
  test('a late lap is inserted in time order', () => {
    expect(
      applyEvents(STOPWATCH, ['start', 0], ['lap', 3000], ['lap', 1000, 3100])
        .laps,
    ).toMatchObject([
      { index: 1, totalMs: 1000, lapMs: 1000 },
      { index: 2, totalMs: 3000, lapMs: 2000 },
    ]);
  });

  test('a lap tapped before a pause counts when it arrives after a restart', () => {
    const state = applyEvents(
      STOPWATCH,
      ['start', 100],
      ['pause', 5000],
      ['start', 9000],
      ['lap', 4100, 9500],
    );
    expect(state.laps).toMatchObject([{ totalMs: 4000 }]);
  });

  test('a lap tapped while paused is refused', () => {
    expect(
      applyEvents(STOPWATCH, ['start', 0], ['pause', 5000], ['lap', 5001])
        .refusal,
    ).toBe('not-running');
  });

  test('the 1,000th lap is refused', () => {
    const laps = Array.from({ length: 1000 }, (_, index) => ['lap', index + 1]);
    const state = applyEvents(STOPWATCH, ['start', 0], ...laps);
    expect([state.laps.length, state.refusal]).toEqual([999, 'lap-limit']);
  });

  test('a lap is refused in a countdown', () => {
    expect(
      applyEvents(createCountdown(5000), ['start', 0], ['lap', 10]).refusal,
    ).toBe('not-allowed');
  });
});

describe('skip', () => {
  test('15 s into 20/10 it lands at 20 s', () => {
    expect(
      getElapsedMs(applyEvents(TABATA, ['start', 0], ['skip', 15_000]), 15_000),
    ).toBe(20_000);
  });

  test('exactly at a boundary it skips the phase that begins there', () => {
    expect(
      applyEvents(TABATA, ['start', 0], ['skip', 20_000]).accumulatedMs,
    ).toBe(30_000);
  });

  test('while paused it stays paused', () => {
    expect(
      applyEvents(TABATA, ['start', 0], ['pause', 5000], ['skip', 6000]),
    ).toMatchObject({ status: 'paused', accumulatedMs: 20_000 });
  });

  test('a late pause does not undo a skip', () => {
    expect(
      applyEvents(
        TABATA,
        ['start', 0],
        ['pause', 5000],
        ['skip', 6000],
        ['pause', 4900, 6100],
      ).accumulatedMs,
    ).toBe(20_000);
  });

  test('in the last phase it finishes the timer', () => {
    expect(applyEvents(TABATA, ['start', 0], ['skip', 235_000]).status).toBe(
      'finished',
    );
  });

  test('while paused in the last phase it does nothing', () => {
    expect(
      applyEvents(TABATA, ['start', 0], ['pause', 235_000], ['skip', 236_000]),
    ).toMatchObject({ status: 'paused', accumulatedMs: 235_000 });
  });

  test('it does nothing when its phase ended before it arrived', () => {
    expect(
      applyEvents(TABATA, ['start', 0], ['skip', 19_900, 20_100]).version,
    ).toBe(1);
  });
});

describe('any sequence of events', () => {
  const eventsArbitrary = fc
    .array(
      fc.tuple(
        fc.constantFrom(
          'start',
          'start',
          'pause',
          'lap',
          'lap',
          'skip',
          'reset',
        ),
        fc.nat(20_000),
        fc.integer({ min: -50, max: 3000 }),
      ),
      { maxLength: 40, size: 'max' },
    )
    .map(steps => {
      let arrivalMs = 0.25;
      return steps.map(([type, intervalMs, delayMs]) => {
        arrivalMs += intervalMs;
        return [type, arrivalMs - delayMs, arrivalMs];
      });
    });

  test('leaves a state that the wire schema accepts', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(STOPWATCH, TABATA, POMODORO, createCountdown(30_000)),
        eventsArbitrary,
        (setup, events) => {
          expect(
            v.safeParse(sessionStateSchema, applyEvents(setup, ...events))
              .issues,
          ).toBeUndefined();
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  test('leaves laps that sum to the last total, within the paused time', () => {
    fc.assert(
      fc.property(eventsArbitrary, events => {
        const { laps, accumulatedMs } = applyEvents(STOPWATCH, ...events, [
          'pause',
          0,
          1e9,
        ]);
        const sumMs = laps.reduce((sum, lap) => sum + lap.lapMs, 0);
        expect(sumMs).toBe(laps.at(-1)?.totalMs ?? 0);
        expect(sumMs).toBeLessThanOrEqual(accumulatedMs);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
