import { useState } from 'react';

/**
 * Returns `value`, or its last defined value. A screen that deletes its record keeps rendering it
 * while closing, instead of flashing the not-found state.
 */
export function useLastDefinedValue<T>(value: T | undefined): T | undefined {
  const [lastValue, setLastValue] = useState(value);
  if (value !== undefined && value !== lastValue) setLastValue(value);
  return value ?? lastValue;
}
