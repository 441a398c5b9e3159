// The camera output that reads QR codes on iOS, with the system's own reader.
import { useObjectOutput } from 'react-native-vision-camera';

const TYPES = ['qr'];

export const useQrOutput = ({ onScan }) =>
    useObjectOutput({ types: TYPES, onObjectsScanned: ([code]) => code?.value && onScan(code.value) });
