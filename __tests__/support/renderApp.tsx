import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../src/App';
import type { ScreenRequest } from '../../src/navigation/types';
import { screenRequested } from '../../src/store/navigation/navigationSlice';
import {
  advanceTime,
  startApplication,
  type StartOptions,
  type TestApplication,
} from './startApplication';

const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** Mounts the screens of an application that is already running. */
export async function mountApp({ application }: TestApplication) {
  render(<App application={application} initialMetrics={METRICS} />);
  await advanceTime();
}

export async function openScreen({ store }: TestApplication, request: ScreenRequest) {
  act(() => {
    store.dispatch(screenRequested(request));
  });
  await advanceTime();
}

/** Starts and mounts the whole app, on `initialScreen` if given. */
export async function renderApp({
  initialScreen,
  ...options
}: StartOptions & { initialScreen?: ScreenRequest } = {}) {
  const app = await startApplication(options);
  await mountApp(app);
  if (initialScreen) {
    await openScreen(app, initialScreen);
  }
  return app;
}

export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}
