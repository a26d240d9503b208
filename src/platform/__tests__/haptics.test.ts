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

it('ignores a rejection of the native call', async () => {
  selectionAsync.mockRejectedValue(new Error('no vibrator'));

  await expect(playHaptic('selection')).resolves.toBeUndefined();
});
