import { AccessibilityInfo, TextInput } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

function focusNextInput(): void {
  const inputs = [...document.querySelectorAll<HTMLElement>('input:not([type=date])')];
  inputs[inputs.findIndex((input) => input === document.activeElement) + 1]?.focus();
}

/** Adds the native methods and event data that a browser lacks. */
function polyfillNativeApis(): void {
  Object.assign(AccessibilityInfo, {
    announceForAccessibilityWithOptions: AccessibilityInfo.announceForAccessibility,
  });
  Object.assign(TextInput.State, {
    currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
  });
  Object.assign(KeyboardController, { setFocusTo: focusNextInput });
}

/** Gives each click a touch's `timestamp`. Only the clicks of one double click are close in time. */
function addTouchTimestamps(): void {
  let timestamp = 0;
  function stampClick(event: MouseEvent): void {
    if (event.detail <= 1) timestamp += 1000;
    Object.assign(event, { timestamp });
  }
  document.addEventListener('click', stampClick, { capture: true });
}

/** A browser scrolls `overflow: hidden` elements to reveal a focused child. A phone never does. */
function resetClippedViewScroll({ target }: Event): void {
  if (target instanceof HTMLDivElement && getComputedStyle(target).overflowY === 'hidden') {
    target.scrollTop = 0;
  }
}

export function emulatePhoneBehavior(): void {
  polyfillNativeApis();
  addTouchTimestamps();
  document.addEventListener('scroll', resetClippedViewScroll, { capture: true });
}
