import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Pressable } from 'react-native';

import { AndroidDatePicker } from '../AndroidDatePicker';
import { IosDatePicker } from '../IosDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const LATE_ON_OCTOBER_31 = new Date(2026, 9, 31, 23, 30);

function renderOpenPicker(DatePicker) {
  const onChange = jest.fn();
  render(
    <DatePicker
      label="Date"
      value="2026-11-01"
      maxValue="2026-11-21"
      onChange={onChange}
      renderField={(openPicker) => <Pressable role="button" onPress={openPicker} />}
    />,
  );
  fireEvent.press(screen.getByRole('button'));
  return { onChange };
}

describe('AndroidDatePicker', () => {
  function getDialogOptions() {
    return DateTimePickerAndroid.open.mock.lastCall[0];
  }

  it('opens the system dialog at value, limited to maxValue', () => {
    renderOpenPicker(AndroidDatePicker);

    expect(getDialogOptions().value.toDateString()).toBe('Sun Nov 01 2026');
    expect(getDialogOptions().maximumDate.toDateString()).toBe('Sat Nov 21 2026');
  });

  it('reports the picked day in local time', () => {
    const { onChange } = renderOpenPicker(AndroidDatePicker);

    getDialogOptions().onValueChange({}, LATE_ON_OCTOBER_31);

    expect(onChange).toHaveBeenCalledWith('2026-10-31');
  });
});

describe('IosDatePicker', () => {
  function queryCalendar() {
    return screen.UNSAFE_queryByType('DateTimePicker');
  }

  it('opens a calendar at value in which all of the day maxValue is selectable', () => {
    renderOpenPicker(IosDatePicker);

    expect(queryCalendar().props.value.toDateString()).toBe('Sun Nov 01 2026');
    expect(queryCalendar().props.maximumDate).toEqual(new Date(2026, 10, 21, 23, 59, 59, 999));
  });

  it('reports the picked day in local time', () => {
    const { onChange } = renderOpenPicker(IosDatePicker);

    fireEvent(queryCalendar(), 'valueChange', {}, LATE_ON_OCTOBER_31);

    expect(onChange).toHaveBeenCalledWith('2026-10-31');
  });

  it('closes on Done without reporting a change', () => {
    const { onChange } = renderOpenPicker(IosDatePicker);

    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(queryCalendar()).not.toBeOnTheScreen();
    expect(onChange).not.toHaveBeenCalled();
  });
});
