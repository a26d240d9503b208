import { notificationAsync, selectionAsync } from 'expo-haptics';

import { playHaptic } from '../haptics';

jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success', Warning: 'warning', Error: 'error' },
  notificationAsync: jest.fn().mockResolvedValue(undefined),
  selectionAsync: jest.fn(),
}));

it.each(['success', 'warning', 'error'])('plays the %s notification', (effect) => {
  playHaptic(effect);

  expect(notificationAsync).toHaveBeenLastCalledWith(effect);
});

it('handles a rejection of the native call', () => {
  const rejection = Promise.reject(new Error('no vibrator'));
  const catchSpy = jest.spyOn(rejection, 'catch');
  selectionAsync.mockReturnValue(rejection);

  playHaptic('selection');

  expect(catchSpy).toHaveBeenCalled();
});
