// Banner photos that fill their parent and take turns, or are swiped.
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, ScrollView, StyleSheet, View } from 'react-native';
import { usePhoto } from '../../hooks/photo';
import { useSlideshow } from '../../hooks/slideshow';
import { sizes, spacing } from '../../theme';
import { Dot, Icon, Tappable } from '../kit';
import Shade from './Shade';
import Tag from './Tag';

const Slide = ({ banner, label, width, isDue }) => {
    const uri = usePhoto(banner.imageUrl, { enabled: isDue });
    return (
        <View accessible role="img" aria-label={label} style={{ width }}>
            {uri ? (
                <>
                    <Image source={{ uri }} style={StyleSheet.absoluteFill} />
                    <Shade />
                </>
            ) : null}
        </View>
    );
};

const Carousel = ({ banners, index, onTurn }) => {
    const { t } = useTranslation();
    const scroller = useRef(null);
    const [width, setWidth] = useState(0);
    const show = useCallback((next) => scroller.current.scrollTo({ x: next * width }), [width]);
    const { isPlaying, toggle } = useSlideshow({ index, count: banners.length, show });
    return (
        <>
            <ScrollView
                ref={scroller}
                horizontal
                pagingEnabled
                role="group"
                aria-label={t('home.banner.label')}
                tabIndex={0}
                showsHorizontalScrollIndicator={false}
                scrollEventThrottle={50}
                // A screen that another one covers may be laid out with no width.
                onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
                onScroll={({ nativeEvent }) =>
                    onTurn(Math.max(0, Math.round(nativeEvent.contentOffset.x / (width || 1))))
                }
                style={StyleSheet.absoluteFill}
            >
                {banners.map((banner, place) => (
                    <Slide
                        key={banner.id}
                        banner={banner}
                        label={
                            banner.caption ??
                            t('home.banner.slide', { number: place + 1, total: banners.length })
                        }
                        width={width}
                        isDue={place <= index + 1}
                    />
                ))}
            </ScrollView>
            {banners.length > 1 ? (
                <Tappable
                    aria-label={t(isPlaying ? 'home.banner.pause' : 'home.banner.play')}
                    onPress={toggle}
                    style={styles.control}
                >
                    <Tag>
                        {banners.map(({ id }, place) => (
                            <Dot
                                key={id}
                                tone="onBrand"
                                style={[styles.dot, place !== index && styles.otherDot]}
                            />
                        ))}
                        <Icon name={isPlaying ? 'pause' : 'play'} size={14} tone="onBrand" />
                    </Tag>
                </Tappable>
            ) : null}
        </>
    );
};

const styles = StyleSheet.create({
    control: { position: 'absolute', top: 0, right: 0, padding: spacing.md, borderRadius: sizes.target },
    dot: { width: 5, height: 5 },
    otherDot: { opacity: 0.4 },
});

export default Carousel;
