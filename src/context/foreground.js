// Whether the app is in front, not in the background or the app switcher.
import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribe = (onChange) => focusManager.subscribe(onChange);

export const useIsAppInFront = () => useSyncExternalStore(subscribe, () => focusManager.isFocused());
