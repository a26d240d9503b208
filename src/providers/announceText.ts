import { AccessibilityInfo } from 'react-native';

/** Queues the announcement, which VoiceOver would otherwise cut off when the focus moves. */
export function announceText(text: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
}
