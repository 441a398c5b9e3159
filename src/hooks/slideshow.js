// Turns a slideshow while it can be seen, unless the person has paused it or asked their phone for less motion.
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

const STAY = 7000;

/** `show` is given the next slide's index, and must keep its identity. */
export const useSlideshow = ({ index, count, show }) => {
    const isFocused = useIsFocused();
    const [isPlaying, setIsPlaying] = useState(true);

    useEffect(() => {
        AccessibilityInfo.isReduceMotionEnabled().then((isReduced) => setIsPlaying(!isReduced));
    }, []);

    useEffect(() => {
        const timer =
            isPlaying && isFocused && count > 1 ? setTimeout(() => show((index + 1) % count), STAY) : null;
        return () => clearTimeout(timer);
    }, [isPlaying, isFocused, index, count, show]);

    return { isPlaying, toggle: () => setIsPlaying(!isPlaying) };
};
