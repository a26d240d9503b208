import { act, fireEvent } from '@testing-library/react-native';

import { getControl, getField, getTab } from './queries';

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

/** All presses arrive before the next render, as they do while the JavaScript thread is busy. */
export async function pressButtonsAtOnce(names) {
  const buttons = names.map((name) => getControl('button', name));
  act(() => buttons.forEach((button) => fireEvent.press(button)));
  await flushPendingWork();
}

export function doublePressButton(name) {
  return pressButtonsAtOnce([name, name]);
}

export function openTab(name) {
  return dispatchEvent(getTab(name), 'press');
}

/** Replaces the text of each field, in the order given. */
export async function fillFields(textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) {
    await dispatchEvent(getField(label), 'changeText', text);
  }
}
