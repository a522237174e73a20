import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say `text` when it appears or changes. A phone's reader says nothing for `role="alert"`. */
export function useAnnouncement(text) {
  useEffect(() => {
    // Queued, or VoiceOver would drop it for the name of the control that was just pressed.
    if (text) AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  }, [text]);
}
