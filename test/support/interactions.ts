import { act, fireEvent } from '@testing-library/react-native';

import { getControl, getField } from './queries';

const FLUSH_STEP_MS = 100;
const FLUSH_STEP_COUNT = 3;

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs pending promises and short timers, in steps because each render can start more. */
export async function flushPendingWork() {
  for (let step = 0; step < FLUSH_STEP_COUNT; step += 1) await advanceTime(FLUSH_STEP_MS);
}

export async function dispatchEvent(element, eventName, ...args) {
  fireEvent(element, eventName, ...args);
  await flushPendingWork();
}

export function pressControl(role, name) {
  return dispatchEvent(getControl(role, name), 'press');
}

export function pressButton(name) {
  return pressControl('button', name);
}

/** The second press arrives before the work that the first one started has finished. */
export function doublePressButton(name) {
  const button = getControl('button', name);
  fireEvent.press(button);
  return dispatchEvent(button, 'press');
}

export function openTab(name) {
  return pressControl('tab', name);
}

/** Replaces the text of each field, in the order given. */
export async function fillFields(textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) {
    await dispatchEvent(getField(label), 'changeText', text);
  }
}
