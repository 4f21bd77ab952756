import { useContext, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { IsCoveredContext } from '../contexts/IsCoveredContext';

/** Has the screen reader speak `message` when it changes. iOS has no live regions. */
export function useAnnouncement(message: string | undefined): void {
  const isCovered = useContext(IsCoveredContext);

  useEffect(() => {
    if (message && !isCovered) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message, isCovered]);
}
