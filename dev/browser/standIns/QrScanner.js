// In place of a camera, a box that takes the text of a QR code.

const boxStyle = {
    flex: 1,
    padding: 16,
    border: 0,
    resize: 'none',
    background: '#101828',
    color: '#fff',
    font: '15px system-ui',
};

export const QrScanner = ({ onScan }) => (
    <textarea
        aria-label="Text of the QR code"
        placeholder="A browser has no scanner. Paste the otpauth: link that the QR code holds."
        style={boxStyle}
        onChange={(event) => onScan(event.target.value)}
    />
);
