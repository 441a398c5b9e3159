// The camera output that reads QR codes on Android, with ML Kit.
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';

const FORMATS = ['qr-code'];

export const useQrOutput = ({ onScan, onError }) =>
    useBarcodeScannerOutput({
        barcodeFormats: FORMATS,
        onBarcodeScanned: ([code]) => code?.rawValue && onScan(code.rawValue),
        onError,
    });
