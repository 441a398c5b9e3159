// The places where people clock in.
import { coordinatesText } from '@staffroom/functions/domain/attendance/coordinates';
import { useTranslation } from 'react-i18next';
import { Button, ListPage, ListRow } from '../../../components/kit';
import { useCatalogItems } from '../../../hooks/session';

const SitesScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const sites = useCatalogItems('sites');
    const add = {
        icon: 'plus',
        label: t('attendance.sites.add'),
        onPress: () => navigation.navigate('SiteForm'),
    };
    return (
        <ListPage
            title={t('attendance.sites.title')}
            query={sites}
            renderRow={(site) => (
                <ListRow
                    icon="map-marker-radius-outline"
                    title={site.name}
                    subtitle={coordinatesText(site)}
                    value={t('attendance.metres', { distance: site.radiusM })}
                    onPress={() => navigation.navigate('SiteForm', { id: site.id })}
                />
            )}
            empty={{
                icon: 'map-marker-plus-outline',
                title: t('attendance.sites.empty'),
                message: t('attendance.sites.emptyHint'),
                action: { ...add, variant: 'primary' },
            }}
            footer={sites.data?.length > 0 ? <Button {...add} /> : null}
        />
    );
};

export default SitesScreen;
