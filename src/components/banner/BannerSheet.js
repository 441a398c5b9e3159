// A banner photo's caption and switch, for a new photo or a stored one.
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useBannerForm } from '../../hooks/banners';
import { corners } from '../../theme';
import { FormField, FormSheet, FormText, SwitchBox } from '../kit';
import BannerPhoto from './BannerPhoto';

const BannerSheet = ({ banner, onClose }) => {
    const { t } = useTranslation();
    const form = useBannerForm(banner, onClose);
    return (
        <FormSheet
            form={form}
            title={t(banner.imageUrl ? 'updates.banners.edit' : 'updates.banners.add')}
            submitLabel={t(banner.imageUrl ? 'common.save' : 'updates.banners.upload')}
            onClose={onClose}
        >
            <BannerPhoto banner={banner} style={styles.photo} />
            <FormText
                last
                form={form}
                name="caption"
                label={t('updates.banners.caption')}
                hint={t('updates.banners.captionHint')}
            />
            <FormField as={SwitchBox} form={form} name="active" label={t('updates.banners.active')} />
        </FormSheet>
    );
};

const styles = StyleSheet.create({
    photo: { borderRadius: corners.lg },
});

export default BannerSheet;
