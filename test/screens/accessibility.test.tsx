import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/testing-library';
import { AccessibilityInfo, Platform, TextInput, StyleSheet } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { buildPhotoShop } from '@/services/backup/__tests__/backupHelpers';
import { spacing } from '@/ui/tokens';
import { buildHoopsShop } from '@test/builders';
import { reportSafeAreaInsets } from '@test/support/deviceEvents';
import { dispatchEvent, fillFields, pressButton } from '@test/support/interactions';
import {
  getAccessibilityLabel,
  getField,
  getFieldContainer,
  getHostParent,
  listLabels,
} from '@test/support/queries';
import { renderApp } from '@test/support/renderApp';

/** Values for the dynamic segments, which name records of `buildPhotoShop`. */
const SEGMENT_EXAMPLES = {
  'material/[id]': 'material/wire',
  'product/[id]': 'product/hoops',
  'sale/[id]': 'sale/sale',
  'expense/[id]': 'expense/expense',
  'report/[year]': 'report/2026',
  'edit/[name]': 'edit/priceMultiplier',
};

/** Returns a URL for each route file, so that a new screen is checked without being listed. */
function listRouteUrls() {
  return getMockContext('./app')
    .keys()
    .filter((path) => !path.includes('_layout'))
    .map((path) => path.replace(/^\.|\/\(tabs\)|(\/index)?\.tsx$/g, '') || '/')
    .map((path) => path.replace(/\w+\/\[\w+\]/, (segments) => SEGMENT_EXAMPLES[segments]));
}

function listExposedElements(isMatch) {
  return screen.UNSAFE_root.findAll(
    (element) =>
      typeof element.type === 'string' && isMatch(element) && !isHiddenFromAccessibility(element),
  );
}

function listControls() {
  return listExposedElements(({ type, props }) => type === 'TextInput' || props.onClick).map(
    (control) => ({
      role: control.type === 'TextInput' ? 'textbox' : control.props.role,
      label: getAccessibilityLabel(control),
    }),
  );
}

describe('screen readers', () => {
  it.each(listRouteUrls())('find a role and a label on every control of %s', async (initialUrl) => {
    await renderApp({ data: buildPhotoShop({ settings: { lowStockThreshold: 10 } }), initialUrl });

    expect(listLabels()).not.toEqual([]);
    expect(listControls().filter(({ role, label }) => !role || !label)).toEqual([]);
  });

  it('find one control for each list row and each tab', async () => {
    const tabRole = Platform.OS === 'ios' ? 'button' : 'tab';
    await renderApp({ data: buildHoopsShop(), initialUrl: '/materials' });

    expect(listControls().map(({ role, label }) => `${role}: ${label}`)).toEqual([
      'button: Add material',
      'textbox: Search by name or tag',
      'button: Silver wire, $2.00 / m, 10 m in stock',
      `${tabRole}: Home`,
      `${tabRole}: Materials`,
      'button: Sold!',
      `${tabRole}: Products`,
      `${tabRole}: Shopping`,
    ]);
  });

  it('hear a toast', async () => {
    await renderApp({ data: buildHoopsShop(), initialUrl: '/product/hoops/sell' });

    await pressButton('Confirm sale');

    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
      'Sold Silver hoops',
      { queue: true },
    );
  });

  it('hear the first validation message', async () => {
    await renderApp({ initialUrl: '/material/new' });

    await pressButton('Save');

    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
      'Enter a name',
      { queue: true },
    );
  });
});

describe('haptics', () => {
  it.each([
    ['success', 'Confirm sale', '/product/hoops/sell'],
    ['success', 'Save', '/material/wire/edit'],
    ['error', 'Save', '/material/new'],
  ])('play %s once for "%s" on %s', async (expectedEffect, buttonName, initialUrl) => {
    const { adapters } = await renderApp({ data: buildHoopsShop(), initialUrl });

    await pressButton(buttonName);

    expect(adapters.playHaptic.mock.calls).toEqual([[expectedEffect]]);
  });
});

describe('safe areas', () => {
  it.each([
    ['screen', '/', { paddingTop: 59 }],
    ['tab-bar', '/', { paddingBottom: 34 }],
    ['action-bar', '/product/hoops', { paddingBottom: 34 }],
    ['action-bar', '/material/new', { paddingBottom: 34 }],
    ['sheet-footer', '/product/hoops/sell', { paddingBottom: 34 + spacing.md }],
  ])('pad the %s of %s', async (testId, initialUrl, expectedStyle) => {
    await renderApp({ data: buildHoopsShop(), initialUrl });

    await reportSafeAreaInsets({ top: 59, bottom: 34 });

    expect(screen.getByTestId(testId)).toHaveStyle(expectedStyle);
  });
});

describe('large text and narrow windows', () => {
  it.each([
    ['row', { fontScale: 1.3, width: 360 }],
    ['column', { fontScale: 1.35 }],
    ['column', { fontScale: 2 }],
    ['column', { width: 320 }],
  ])('lay out Price, Per and Unit in a %s at %j', async (expectedDirection, windowMetrics) => {
    await renderApp({ initialUrl: '/material/new', windowMetrics });

    const fieldRow = getHostParent(getFieldContainer('Price'));
    const { flexDirection = 'column' } = StyleSheet.flatten(fieldRow.props.style);

    expect(flexDirection).toBe(expectedDirection);
  });

  it('give the name in a list row the full width at font scale 2', async () => {
    await renderApp({
      data: buildHoopsShop(),
      initialUrl: '/products',
      windowMetrics: { fontScale: 2 },
    });

    expect(getHostParent(screen.getByText('Silver hoops'))).toHaveStyle({ minWidth: '100%' });
  });

  it.each(['/', '/product/hoops', '/sales', '/dashboard'])(
    'truncate no amount of %s at font scale 2',
    async (initialUrl) => {
      await renderApp({ data: buildPhotoShop(), initialUrl, windowMetrics: { fontScale: 2 } });

      const lineLimits = screen.getAllByText(/\$\d/).map((text) => text.props.numberOfLines);

      expect(lineLimits.filter(Boolean)).toEqual([]);
    },
  );
});

describe('keyboard', () => {
  function listKeyboards() {
    return screen.getAllByDisplayValue(/.*/).map((input) => {
      const { keyboardType = 'default', returnKeyType } = input.props;
      return `${getAccessibilityLabel(input)}: ${keyboardType}, ${returnKeyType}`;
    });
  }

  it.each([
    [
      '/material/new',
      [
        'Name: default, next',
        'Price: decimal-pad, next',
        'Per: decimal-pad, next',
        'Unit: default, next',
        'In stock: decimal-pad, next',
        'Low at: decimal-pad, next',
        'Tags: default, done',
      ],
    ],
    [
      '/product/new',
      [
        'Name: default, next',
        'Hourly rate: decimal-pad, next',
        'Time to make: number-pad, next',
        'Selling price: decimal-pad, next',
        'Finished stock: number-pad, done',
      ],
    ],
    [
      '/product/hoops/sell',
      [
        'Price each: decimal-pad, next',
        'Pieces: number-pad, next',
        'Platform: default, next',
        'Note: default, done',
      ],
    ],
  ])('has the right keypad and return key for each field of %s', async (initialUrl, expected) => {
    await renderApp({ data: buildHoopsShop(), initialUrl });

    expect(listKeyboards()).toEqual(expected);
  });

  it('moves to the following field on Next', async () => {
    await renderApp({ initialUrl: '/material/new' });

    await dispatchEvent(getField('Name'), 'submitEditing');

    expect(KeyboardController.setFocusTo).toHaveBeenCalledWith('next');
  });

  it('focuses the first invalid field on Save', async () => {
    await renderApp({ initialUrl: '/material/new' });
    await fillFields({ Name: 'Wax', 'In stock': 'abc' });

    await pressButton('Save');

    expect(TextInput.prototype.focus.mock.contexts.map(getAccessibilityLabel)).toEqual(['Price']);
  });
});
