import { handIn } from '../../src/context/handedIn';
import { startLocating, stopLocating, takeFix } from '../../src/services/position.service';

test('no watch outlasts a screen that is left during its permission check', async () => {
    const watches = new Set();
    const watch = (onFix) => {
        watches.add(onFix);
        setTimeout(() => onFix({ lat: 51.5, lng: -0.1, accuracyM: 10, takenAt: Date.now() }));
        return () => watches.delete(onFix);
    };
    handIn({ device: { location: { permission: async () => 'granted', watch } } });

    const opening = startLocating({ ask: true });
    stopLocating();
    await opening;
    expect(watches.size).toBe(0);

    expect(await takeFix()).toMatchObject({ lat: 51.5 });
    expect(watches.size).toBe(0);

    await startLocating({ ask: true });
    expect(watches.size).toBe(1);
    stopLocating();
});
