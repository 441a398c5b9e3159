// The phone's adapters, one for each native library. An entry point hands them to the app.
export * from './DatePicker';
export * from './QrScanner';
export * from './alerts';
export * from './clipboard';
export * from './deviceLock';
export * from './files';
export * from './identity';
export * from './imagePicker';
export * from './keystore';
export * from './location';
export * from './network';
export * from './openSettings';
export * from './pushGateway';
export * from './storage';
