// The greeting and the date, over HR's photos or else over a landscape that follows the time of day.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Carousel from '../../../components/banner/Carousel';
import Landscape from '../../../components/banner/Landscape';
import Tag from '../../../components/banner/Tag';
import { Text } from '../../../components/kit';
import { useBanners } from '../../../hooks/banners';
import { useClock, usePhoneDay } from '../../../hooks/time';
import { corners, spacing, usePalette } from '../../../theme';
import { formatDay } from '../../../utils/format';

const partOfDayAt = (now) => {
    const hour = new Date(now).getHours();
    if (hour < 4 || hour >= 18) {
        return 'evening';
    }
    return hour < 12 ? 'morning' : 'afternoon';
};

const WelcomeBanner = ({ employee }) => {
    const { t } = useTranslation();
    const today = usePhoneDay();
    const partOfDay = useClock(partOfDayAt);
    const banners = (useBanners().data ?? []).filter(({ active }) => active);
    const [turnedTo, setTurnedTo] = useState(0);
    const index = Math.min(turnedTo, banners.length - 1);
    const caption = banners[index]?.caption;
    return (
        <View style={[styles.banner, { backgroundColor: usePalette().brand }]}>
            <Landscape partOfDay={partOfDay} />
            {banners.length > 0 ? <Carousel banners={banners} index={index} onTurn={setTurnedTo} /> : null}
            <View style={styles.words}>
                <Tag>
                    <Text variant="caption" tone="onBrand" maxFontSizeMultiplier={1.15} style={styles.date}>
                        {formatDay(today, 'full')}
                    </Text>
                </Tag>
                <View style={styles.greeting}>
                    <Text variant="strong" tone="onBrand">
                        {t(`home.greeting.${partOfDay}`)}
                    </Text>
                    <Text role="heading" aria-level={2} variant="display" tone="onBrand" numberOfLines={2}>
                        {employee.fullName}
                    </Text>
                    {caption ? (
                        <Text variant="detail" tone="onBrand" numberOfLines={2} style={styles.caption}>
                            {caption}
                        </Text>
                    ) : null}
                </View>
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    banner: { borderRadius: corners.xl, overflow: 'hidden' },
    // Swipes pass through the words to the photos beneath.
    words: {
        minHeight: 196,
        justifyContent: 'space-between',
        gap: spacing.xxl,
        padding: spacing.md,
        pointerEvents: 'none',
    },
    date: { fontWeight: '500' },
    greeting: { padding: spacing.xs },
    caption: { marginTop: 2 },
});

export default WelcomeBanner;
