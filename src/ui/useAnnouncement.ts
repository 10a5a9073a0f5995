import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Announces each new `text` to screen readers. `aria-live` would work on Android only. */
export function useAnnouncement(text: string | false | null | undefined): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
