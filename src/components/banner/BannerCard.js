// A banner photo as HR manages it. `onMove` is given the place that it should take.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { corners, spacing } from '../../theme';
import { IconButton, ListRow, Panel, StatusLabel } from '../kit';
import BannerPhoto from './BannerPhoto';

const BannerCard = ({ banner, isLast, onEdit, onMove, onRemove }) => {
    const { t } = useTranslation();
    const { order, active } = banner;
    const caption = banner.caption ?? t('updates.banners.noCaption');
    return (
        <Panel>
            <ListRow
                leading={<BannerPhoto banner={banner} style={[styles.photo, !active && styles.faded]} />}
                title={caption}
                lines={3}
                onPress={onEdit}
                style={styles.summary}
            />
            <View style={styles.controls}>
                <View style={styles.status}>
                    <StatusLabel
                        tone={active ? 'success' : 'neutral'}
                        label={t(active ? 'updates.banners.shown' : 'updates.banners.hidden')}
                    />
                </View>
                <IconButton
                    icon="arrow-up"
                    tone="muted"
                    label={t('updates.banners.moveUp', { caption })}
                    disabled={order === 0}
                    onPress={() => onMove(order - 1)}
                />
                <IconButton
                    icon="arrow-down"
                    tone="muted"
                    label={t('updates.banners.moveDown', { caption })}
                    disabled={isLast}
                    onPress={() => onMove(order + 1)}
                />
                <IconButton
                    icon="trash-can-outline"
                    tone="muted"
                    label={t('updates.banners.remove', { caption })}
                    onPress={onRemove}
                />
            </View>
        </Panel>
    );
};

const styles = StyleSheet.create({
    summary: { paddingVertical: spacing.md },
    photo: { width: '36%', borderRadius: corners.sm },
    faded: { opacity: 0.4 },
    controls: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.lg },
    status: { flex: 1 },
});

export default BannerCard;
