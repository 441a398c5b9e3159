// Why an action that needs the position failed. A missing permission is explained, with the way to settings.
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { device } from '../../context/handedIn';
import { usePositionStore } from '../../context/positionStore';
import { refusalText } from '../../i18n/refusalText';
import { Callout, FailureNote } from '../kit';

const PERMISSION_REFUSALS = ['attendance.denied', 'attendance.approximate'];

const PositionFailure = ({ failure, onRetry, onPermitted }) => {
    const { t } = useTranslation();
    const lacksPermission = PERMISSION_REFUSALS.includes(failure?.code);
    const isNowPermitted = usePositionStore(({ obstacle }) => lacksPermission && !obstacle);
    useEffect(() => {
        if (isNowPermitted) {
            onPermitted();
        }
    }, [isNowPermitted, onPermitted]);

    return lacksPermission ? (
        <Callout
            tone="danger"
            icon="map-marker-off-outline"
            message={refusalText(failure)}
            action={{ label: t('common.openSettings'), onPress: device.openSettings }}
        />
    ) : (
        <FailureNote failure={failure} onRetry={onRetry} />
    );
};

export default PositionFailure;
