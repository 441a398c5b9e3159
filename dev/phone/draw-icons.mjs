// `npm run icons`: draws both phones' app icons and launch marks from src/assets/mark.json.
import { readFileSync, writeFileSync } from 'node:fs';
import sharp from 'sharp';

const { filled, stroked, strokeWidth } = JSON.parse(readFileSync('src/assets/mark.json'));
const ASSETS = 'ios/Staffroom/Images.xcassets';

const draw = (size, corner) =>
    sharp(
        Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 48 48">
            <rect width="48" height="48" rx="${corner}" fill="#4F46E5"/>
            <path d="${filled}" fill="#fff"/>
            <path d="${stroked}" fill="none" stroke="#fff" stroke-width="${strokeWidth}" stroke-linecap="round"/>
        </svg>`),
    );

// The App Store refuses an icon that has an alpha channel.
await draw(1024, 0).removeAlpha().toFile(`${ASSETS}/AppIcon.appiconset/icon.png`);
await draw(288, 12).toFile(`${ASSETS}/LaunchMark.imageset/mark.png`);

const writeDrawable = (name, size, margin) =>
    writeFileSync(
        `android/app/src/main/res/drawable/${name}.xml`,
        `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${size}dp" android:height="${size}dp"
    android:viewportWidth="${48 + 2 * margin}" android:viewportHeight="${48 + 2 * margin}">
    <group android:translateX="${margin}" android:translateY="${margin}">
        <path android:fillColor="#FFFFFF" android:pathData="${filled}" />
        <path android:strokeColor="#FFFFFF" android:strokeWidth="${strokeWidth}" android:strokeLineCap="round"
            android:pathData="${stroked}" />
    </group>
</vector>
`,
    );

// A launcher shows the middle two thirds of an adaptive icon.
writeDrawable('mark', 108, 12);
writeDrawable('ic_notification', 24, -7);
