// A banner's photo in the shape that Home gives it: a stored one, or a picked `image` not yet uploaded.
import { BANNER_SIZE } from '@staffroom/functions/domain/updates/banners';
import { Image, StyleSheet, View } from 'react-native';
import { photoUriOf, usePhoto } from '../../hooks/photo';
import { usePalette } from '../../theme';

const BannerPhoto = ({ banner, style }) => {
    const uri = usePhoto(banner.imageUrl) ?? photoUriOf(banner.image);
    return (
        <View aria-hidden style={[styles.photo, { backgroundColor: usePalette().sunken }, style]}>
            {uri ? <Image source={{ uri }} style={StyleSheet.absoluteFill} /> : null}
        </View>
    );
};

const styles = StyleSheet.create({
    photo: { aspectRatio: BANNER_SIZE.width / BANNER_SIZE.height, overflow: 'hidden' },
});

export default BannerPhoto;
