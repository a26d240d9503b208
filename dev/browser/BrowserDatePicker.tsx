import {
  useLayoutEffect,
  useRef,
  type ChangeEvent,
  type CSSProperties,
  type ReactElement,
} from 'react';
import { View } from 'react-native';

import type { DatePickerProps } from '@/platform/types';

const OVERLAY_STYLE: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  opacity: 0,
  cursor: 'pointer',
};

/** A transparent date input over the app's own field. Only the input takes clicks and focus. */
export function BrowserDatePicker({
  label,
  value,
  maxValue,
  onChange,
  renderField,
}: DatePickerProps): ReactElement {
  const fieldRef = useRef<HTMLDivElement>(null);

  // A query by label also matches hidden elements, so only the input keeps its label.
  useLayoutEffect(() => {
    fieldRef.current?.querySelector('[aria-label]')?.removeAttribute('aria-label');
  });

  function handleChange({ target }: ChangeEvent<HTMLInputElement>): void {
    // Typing can clear the input or exceed `max`, which a phone's picker cannot.
    if (target.validity.valid) onChange(target.value);
  }

  return (
    <View>
      <div ref={fieldRef} inert aria-hidden style={{ display: 'contents' }}>
        {renderField(() => undefined)}
      </div>
      <input
        type="date"
        required
        aria-label={label}
        value={value}
        max={maxValue}
        onChange={handleChange}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        style={OVERLAY_STYLE}
      />
    </View>
  );
}
