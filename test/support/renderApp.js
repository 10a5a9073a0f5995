import {
  act,
  fireEvent,
  renderAsync,
  screen,
} from '@testing-library/react-native';
import { AppState } from 'react-native';
import { App } from '../../src/app/App';
import { createTestServices, settle } from './testServices';

beforeEach(() =>
  jest.useFakeTimers({
    doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'],
  }),
);
afterEach(() => jest.useRealTimers());

export async function renderApp(options) {
  const services = createTestServices(options);
  await renderAsync(<App services={services} />);
  await act(settle);
  return services;
}

export async function press(name) {
  fireEvent.press(screen.getAllByLabelText(name).at(-1));
  await act(settle);
}

export async function pressEach(...names) {
  for (const name of names) await press(name);
}

export async function type(name, text) {
  fireEvent.changeText(screen.getByLabelText(name), text);
  await act(settle);
}

export async function pick(services, value) {
  const [picker] = services.DatePicker.mock.calls.findLast(
    ([props]) => props.visible,
  );
  await act(async () => {
    picker.onClose();
    picker.onPick(value);
    await settle();
  });
}

export async function wait(ms) {
  await act(() => jest.advanceTimersByTimeAsync(ms));
  await act(settle);
}

export async function resume() {
  const [, listener] = AppState.addEventListener.mock.calls.findLast(
    ([event]) => event === 'change',
  );
  await act(async () => {
    listener('active');
    await settle();
  });
}
