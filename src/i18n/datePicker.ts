export const datePickerStrings = {
  done: 'Done',
};
