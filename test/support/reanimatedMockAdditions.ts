import { useState } from 'react';

export function makeMutable(initialValue) {
  const sharedValue = {
    value: initialValue,
    get: () => sharedValue.value,
    set(update) {
      sharedValue.value = typeof update === 'function' ? update(sharedValue.value) : update;
    },
    modify: (update) => sharedValue.set(update),
  };
  return sharedValue;
}

export function useSharedValue(initialValue) {
  const [sharedValue] = useState(() => makeMutable(initialValue));
  return sharedValue;
}

export function useReducedMotion() {
  return false;
}

export function LayoutAnimationConfig({ children }) {
  return children;
}
