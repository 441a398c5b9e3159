// The phone's position, followed only while a screen that can clock is in front.
import { useFocusEffect } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useCallback } from 'react';
import { usePositionStore } from '../context/positionStore';
import { startLocating, stopLocating, takeFix } from '../services/position.service';
import { useAction } from './data';

/** With `ask`, opening the screen asks for permission. Returning to the app never asks, or a refusal would loop. */
export const useLocating = ({ ask }) =>
    useFocusEffect(
        useCallback(() => {
            startLocating({ ask });
            const unsubscribe = focusManager.subscribe((isInFront) =>
                isInFront ? startLocating({ ask: false }) : stopLocating(),
            );
            return () => {
                unsubscribe();
                stopLocating();
            };
        }, [ask]),
    );

export const usePosition = () => ({ ...usePositionStore(), refresh: () => startLocating({ ask: true }) });

export const useTakeFix = () => useAction(takeFix);
