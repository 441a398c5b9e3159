// The back camera, looking for a QR code. `onFail` gets `denied` or `unavailable`.
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, VisionCamera } from 'react-native-vision-camera';
import { useQrOutput } from './useQrOutput';

export const QrScanner = ({ onScan, onFail }) => {
    const [isAllowed, setIsAllowed] = useState(false);
    const onError = () => onFail('unavailable');
    const output = useQrOutput({ onScan, onError });

    useEffect(() => {
        VisionCamera.requestCameraPermission().then(
            (isGranted) => (isGranted ? setIsAllowed(true) : onFail('denied')),
            () => onFail('unavailable'),
        );
    }, [onFail]);

    return isAllowed ? (
        <Camera isActive device="back" outputs={[output]} onError={onError} style={StyleSheet.absoluteFill} />
    ) : null;
};
