import { screen, within } from '@testing-library/react-native';

/** Returns the queries for what the user can reach: the open dialog, or else the top screen. */
function getActiveScope() {
  const dialog = queryDialog();
  return dialog ? within(dialog) : screen;
}

export function queryDialog() {
  return screen.queryByTestId('dialog');
}

export function queryToast() {
  return screen.queryByTestId('toast');
}

export function getControl(role, name) {
  return getActiveScope().getByRole(role, { name });
}

export function getTab(name) {
  return within(screen.getByTestId('tab-bar')).getByRole(/tab|button/, { name });
}

export function getField(label) {
  return getActiveScope().getByLabelText(label);
}

export function getAccessibilityLabel({ props }) {
  return props['aria-label'] ?? props.accessibilityLabel;
}

/** Returns what a screen reader says for each element whose label matches, in screen order. */
export function listLabels(pattern = /./) {
  return getActiveScope().queryAllByLabelText(pattern).map(getAccessibilityLabel);
}

/** Returns the view that holds the field's label, input box and message. */
export function getFieldContainer(label) {
  return getHostParent(getHostParent(getField(label)));
}

/** Returns the message under the field, or undefined when the field is valid. */
export function getFieldError(label) {
  return within(getFieldContainer(label)).queryByRole('alert')?.props.children;
}

export function getHostParent({ parent }) {
  return typeof parent.type === 'string' ? parent : getHostParent(parent);
}
