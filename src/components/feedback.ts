import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

export function playKeyHaptic(): void {
  void impactAsync(ImpactFeedbackStyle.Light);
}

export function playSuccessHaptic(): void {
  void notificationAsync(NotificationFeedbackType.Success);
}

export function announceMessage(message: string): void {
  AccessibilityInfo.announceForAccessibility(message);
}

/** Announces `message` when it appears or changes. iOS has no live regions. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) announceMessage(message);
  }, [message]);
}
