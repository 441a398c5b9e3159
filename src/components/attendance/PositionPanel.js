// The current fix with its accuracy, and the nearest site.
import { coordinatesText } from '@staffroom/functions/domain/attendance/coordinates';
import { WORST_ACCURACY_M, isAccurate } from '@staffroom/functions/domain/attendance/fix';
import { nearestSite } from '@staffroom/functions/domain/attendance/sites';
import { useTranslation } from 'react-i18next';
import { device } from '../../context/handedIn';
import { useLocating, usePosition } from '../../hooks/position';
import { useCatalogItems, useUtcOffset } from '../../hooks/session';
import { accuracyText, nearestSiteText } from '../../utils/attendanceText';
import { formatTime, joinFacts } from '../../utils/format';
import { ListRow, Panel, Spinner, StatusLabel } from '../kit';

const FixRow = ({ fix, trailing }) => {
    const { t } = useTranslation();
    const time = formatTime(fix.takenAt, useUtcOffset());
    const tooRough = t('attendance.position.tooRough', { limit: WORST_ACCURACY_M });
    return (
        <ListRow
            icon="crosshairs-gps"
            title={coordinatesText(fix)}
            subtitle={joinFacts(accuracyText(fix), time)}
            below={isAccurate(fix) ? null : <StatusLabel tone="warning" label={tooRough} />}
            trailing={trailing}
        />
    );
};

const NoFixRow = ({ obstacle, trailing }) => {
    const { t } = useTranslation();
    const lacksPermission = obstacle && obstacle !== 'unavailable';
    return (
        <ListRow
            icon={obstacle ? 'crosshairs-off' : 'crosshairs'}
            title={t(`attendance.position.${obstacle ?? 'searching'}`)}
            subtitle={obstacle ? t(`attendance.position.${obstacle}Hint`) : null}
            lines={3}
            onPress={lacksPermission ? device.openSettings : undefined}
            trailing={trailing}
        />
    );
};

const SiteRow = ({ nearest }) => {
    const { t } = useTranslation();
    const status = nearest?.isInside
        ? { tone: 'success', label: t('attendance.position.onSite') }
        : { tone: 'warning', label: t('attendance.position.offsite') };
    return (
        <ListRow
            icon="map-marker-radius-outline"
            title={nearestSiteText(nearest)}
            below={<StatusLabel {...status} />}
        />
    );
};

const PositionPanel = () => {
    const { t } = useTranslation();
    useLocating({ ask: true });
    const { fix, obstacle, isSearching, refresh } = usePosition();
    const sites = useCatalogItems('sites').data;
    const spinner = isSearching ? <Spinner /> : null;
    return (
        <Panel
            title={t('attendance.position.title')}
            action={{ label: t('attendance.position.refresh'), onPress: refresh }}
        >
            {fix ? (
                <FixRow fix={fix} trailing={spinner} />
            ) : (
                <NoFixRow obstacle={obstacle} trailing={spinner} />
            )}
            {fix && sites ? <SiteRow nearest={nearestSite(sites, fix)} /> : null}
        </Panel>
    );
};

export default PositionPanel;
