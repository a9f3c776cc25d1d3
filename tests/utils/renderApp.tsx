import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { hideToast } from '@/lib/state/toastStore';
import { ServicesContext } from '@/services/ServicesContext';

import { createNodeEnvironment } from '../../dev/node/createNodeEnvironment';

/** Runs the timers and promises of the next `milliseconds`. The default exceeds the double-tap interval. */
export async function advanceTimers(milliseconds = 400) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
  // React commits when `act` ends, and the committed screen can start queries of its own.
  await act(() => jest.advanceTimersByTimeAsync(1));
}

/** Launches the app through its real routes. */
export async function renderApp(path = '/', environment = createNodeEnvironment()) {
  hideToast();
  renderRouter('src/app', {
    initialUrl: path,
    wrapper: ({ children }) => <ServicesContext value={environment.services}>{children}</ServicesContext>,
  });
  await screen.findAllByRole('heading', {}, { timeout: 20_000 });
  await advanceTimers();
  return environment;
}

/** Simulates a process kill: discards all React state and launches again on the same stored data. */
export async function relaunchApp(environment, path = '/') {
  screen.unmount();
  await renderApp(path, environment);
}

export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTimers();
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTimers();
}
