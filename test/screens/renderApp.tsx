import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { App } from '../../App';
import { Simulation } from '../support/simulation';
import { createStandInServices } from '../support/standInServices';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Jest's timers drive frames and toasts. The session's own clocks run on the simulation.
jest.useFakeTimers({ doNotFake: ['nextTick'] });

/** Renders the whole app on a simulated phone. */
export async function renderApp({
  simulation = new Simulation(),
  storage = undefined,
  initialUrl = null,
} = {}) {
  const platform = simulation.createPlatform({
    storage,
    flaws: { rateError: 0 },
  });
  const services = {
    ...createStandInServices(platform),
    deepLinks: {
      prefixes: ['sametick://', 'https://sametick.test'],
      getInitialURL: async () => initialUrl,
    },
  };

  async function advance(durationMs) {
    await act(() => simulation.advance(durationMs));
    await act(() => jest.advanceTimersByTimeAsync(50));
  }
  async function press(name, role = 'button') {
    fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
    await advance(0);
  }
  async function type(label, text) {
    fireEvent.changeText(screen.getByLabelText(label), text);
    await advance(0);
  }
  async function openSetup(mode) {
    await press('New session');
    await press(mode, 'radio');
  }
  async function startTimer(mode) {
    await openSetup(mode);
    await press('Start session');
    await press('Start');
  }

  const onRender = jest.fn();
  render(
    <Profiler id="app" onRender={onRender}>
      <App services={services} />
    </Profiler>,
  );
  await advance(0);
  return {
    simulation,
    onRender,
    platform,
    services,
    advance,
    press,
    type,
    openSetup,
    startTimer,
  };
}

export function readTime() {
  return screen.getByTestId('time').props.jestAnimatedProps.value.text;
}
