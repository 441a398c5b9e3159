// Has a screen reader say a text when it appears. On a phone, `role="alert"` alone says nothing.
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

export const useSpoken = (text) =>
    useEffect(() => {
        if (text) {
            AccessibilityInfo.announceForAccessibility(text);
        }
    }, [text]);
