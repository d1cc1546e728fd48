import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { App } from '../../App';
import { DOUBLE_TAP_GUARD_MS } from '../../src/hooks/useTapGuard';
import { Simulation } from '../support/simulation';
import { createStandInServices } from '../support/standInServices';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Jest's timers drive frames and toasts. The session's own clocks run on the simulation.
jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });

/** Renders the whole app on a simulated phone. */
export async function renderApp({
  simulation = new Simulation(),
  storage = undefined,
  initialUrl = null,
} = {}) {
  const platform = simulation.createPlatform({
    storage,
    clockParameters: { rateError: 0 },
  });
  const services = {
    ...createStandInServices(platform),
    deepLinks: {
      prefixes: ['sametick://', 'https://sametick.test'],
      getInitialURL: async () => initialUrl,
    },
  };

  async function advanceTime(durationMs) {
    await act(() => simulation.advanceTime(durationMs));
    // Runs the timers that the resulting render has set.
    await act(() => simulation.advanceTime(0));
    await act(() => jest.advanceTimersByTimeAsync(50));
  }
  /** Waits out a tap guard first. */
  async function pressControl(name, role = /^(button|tab)$/) {
    const findControl = () => screen.getAllByRole(role, { name }).at(-1);
    if (findControl().props.accessibilityState?.disabled) {
      await advanceTime(DOUBLE_TAP_GUARD_MS);
    }
    fireEvent.press(findControl());
    await advanceTime(0);
  }
  async function pressControls(...names) {
    for (const name of names) {
      await pressControl(name);
    }
  }
  async function typeText(label, text) {
    fireEvent.changeText(screen.getByLabelText(label), text);
    await advanceTime(0);
  }
  async function openSetup(mode) {
    await pressControl('New session');
    await pressControl(mode, 'radio');
  }
  async function startTimer(mode) {
    await openSetup(mode);
    await pressControl('Start session');
    await pressControl('Start');
  }

  const onRender = jest.fn();
  render(
    <Profiler id="app" onRender={onRender}>
      <App services={services} />
    </Profiler>,
  );
  await advanceTime(0);
  return {
    simulation,
    onRender,
    platform,
    services,
    advanceTime,
    pressControl,
    pressControls,
    typeText,
    openSetup,
    startTimer,
  };
}

export function readTime() {
  return screen.getByTestId('time').props.jestAnimatedProps.value.text;
}
