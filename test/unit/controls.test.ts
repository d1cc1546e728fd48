import fc from 'fast-check';
import * as v from 'valibot';
import { sessionStateSchema } from '../../protocol/sessionState';
import {
  applyControl,
  applyGuestEvent,
} from '../../src/session/controls/applyControl';
import { getControlRule } from '../../src/session/controls/controlRules';
import { commitFinish, createSharedState } from '../../src/session/sharedState';
import { decodeState, encodeState } from '../../src/session/stateCodec';
import { getElapsedMs } from '../../src/timer/elapsed';
import { createRun, getRunPlan } from '../../src/timer/run';
import { PROPERTY_OPTIONS } from '../support/arbitraries';
import {
  createCountdown,
  POMODORO,
  STOPWATCH,
  TABATA,
} from '../support/setups';

const AUTHOR = { id: 'sam', displayName: 'Sam' };

/** Each event is [type, tap time, arrival time]. The arrival defaults to the tap. */
function applyEvents(setup, ...events) {
  const options = { ...setup, title: null, guestsCanControl: true };
  let outcome = {
    state: createSharedState(
      options,
      createRun('first', setup, 0),
      'ABCDEF',
      'host',
    ),
  };
  for (const [index, [type, tapMs, arrivalMs = tapMs]] of events.entries()) {
    const { state } = outcome;
    const control = {
      ...getControlRule(type).captureContext?.(state, Math.round(tapMs)),
      type,
      eventId: `event-${index}`,
      runId: state.run.id,
      sentAtHostMs: tapMs,
      byDeviceId: 'host',
      author: AUTHOR,
    };
    outcome = applyControl(state, control, arrivalMs);
    outcome.state = commitFinish(outcome.state, arrivalMs);
  }
  return {
    ...encodeState(outcome.state),
    totalMs: getRunPlan(outcome.state.run).totalMs,
    refusal: outcome.refusal,
  };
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

  test('a pause that arrives after a later lap is kept as a lap', () => {
    expect(
      applyEvents(
        STOPWATCH,
        ['start', 0],
        ['lap', 5200],
        ['pause', 5000, 5400],
      ),
    ).toMatchObject({
      status: 'running',
      laps: [{ totalMs: 5000 }, { totalMs: 5200 }],
    });
  });

  test('a start that was tapped before the pause does nothing', () => {
    expect(
      applyEvents(
        STOPWATCH,
        ['start', 0],
        ['pause', 5000],
        ['start', 4000, 6000],
      ),
    ).toMatchObject({
      status: 'paused',
      accumulatedMs: 5000,
    });
  });

  test.each(['pause', 'skip'])(
    'a %s that is over 15 s old is refused',
    type => {
      expect(
        applyEvents(POMODORO, ['start', 0], [type, 1000, 16_001]).refusal,
      ).toBe('timed-out');
    },
  );

  test('a start that is over 15 s old is refused', () => {
    expect(applyEvents(STOPWATCH, ['start', 0, 15_001]).refusal).toBe(
      'timed-out',
    );
  });

  test('a second start does not increment the version', () => {
    expect(applyEvents(STOPWATCH, ['start', 0], ['start', 100])).toMatchObject({
      anchorMs: 0,
      version: 1,
    });
  });

  test('a start after the finish runs the timer again', () => {
    expect(applyEvents(TABATA, ['start', 0], ['start', 300_000])).toMatchObject(
      {
        status: 'running',
        anchorMs: 300_000,
        accumulatedMs: 0,
      },
    );
  });
});

describe('reset', () => {
  test('clears the time and the laps and begins a new run', () => {
    expect(
      applyEvents(STOPWATCH, ['start', 0], ['lap', 10], ['reset', 20]),
    ).toMatchObject({
      status: 'idle',
      accumulatedMs: 0,
      laps: [],
      runId: 'event-2',
    });
  });

  test('cannot be undone after the next start', () => {
    expect(
      applyEvents(
        STOPWATCH,
        ['start', 0],
        ['reset', 20],
        ['start', 30],
        ['undo', 40],
      ).anchorMs,
    ).toBe(30);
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
    ).toBe('not-running');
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

describe('previous', () => {
  test.each([
    ['restarts a phase that is 3 s old', 23_000, 20_000],
    ['goes back a phase in its first 3 s', 22_999, 0],
    ['restarts the first phase', 1000, 0],
  ])('%s', (_, tapMs, expectedMs) => {
    expect(
      applyEvents(TABATA, ['start', 0], ['previous', tapMs]).accumulatedMs,
    ).toBe(expectedMs);
  });
});

describe('extend', () => {
  test('lengthens the total and leaves the elapsed time alone', () => {
    expect(
      applyEvents(TABATA, ['start', 0], ['extend', 5000], ['extend', 5000]),
    ).toMatchObject({
      totalMs: 270_000,
      anchorMs: 0,
      accumulatedMs: 0,
    });
  });

  test('does not outlast its run', () => {
    expect(
      applyEvents(TABATA, ['start', 0], ['extend', 5000], ['reset', 6000])
        .totalMs,
    ).toBe(240_000);
  });
});

describe("a guest's event, 10 s into a stopwatch,", () => {
  const ARRIVAL_MS = 10_000;

  function receiveEvent(fields) {
    const state = decodeState(applyEvents(STOPWATCH, ['start', 0]));
    const event = {
      byDeviceId: 'guest',
      sentAtHostMs: 9000,
      baseVersion: state.version,
      ...fields,
    };
    return encodeState(
      applyGuestEvent(state, { event, author: AUTHOR }, ARRIVAL_MS),
    );
  }

  test('with a timestamp in the future is capped at its arrival', () => {
    expect(
      receiveEvent({ type: 'pause', eventId: 'a', sentAtHostMs: 99_000 })
        .accumulatedMs,
    ).toBe(ARRIVAL_MS);
  });

  test('with no id counts from its arrival', () => {
    expect(receiveEvent({ type: 'pause', sentAtHostMs: 1 }).accumulatedMs).toBe(
      ARRIVAL_MS,
    );
  });

  test.each([
    { type: 'pause' },
    { type: 'lap' },
    { type: 'reset', eventId: 'a' },
  ])('is dropped as %j with an old version', fields => {
    expect(receiveEvent({ ...fields, baseVersion: 0 }).version).toBe(1);
  });

  test.each(['pause', 'lap'])(
    'is taken as a %s with an id and an old version',
    type => {
      expect(receiveEvent({ type, eventId: 'a', baseVersion: 0 }).version).toBe(
        2,
      );
    },
  );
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
          'previous',
          'extend',
          'undo',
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
