// The Clock In or Clock Out button, under whatever stopped its last tap, with the sheets that a tap can open.
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../context/connection';
import { useHasJustMoved, useNextClockEvent } from '../../hooks/clock';
import { Button, Text } from '../kit';
import { EVENT_ICONS } from './EventRow';
import LeavingTimeSheet from './LeavingTimeSheet';
import OffsiteNoteSheet from './OffsiteNoteSheet';
import PositionFailure from './PositionFailure';

const NextEvent = ({ clock, ignoresTaps }) => {
    const { t } = useTranslation();
    const isOnline = useIsOnline();
    const event = useNextClockEvent(clock);
    return (
        <>
            <PositionFailure failure={event.failure} onRetry={event.tap} onPermitted={event.forgetFailure} />
            {isOnline ? null : (
                <Text variant="detail" centered>
                    {t('attendance.needsConnection')}
                </Text>
            )}
            <Button
                icon={EVENT_ICONS[event.type]}
                label={t(`attendance.clock.${event.type}`)}
                busy={event.isBusy}
                disabled={!isOnline}
                style={ignoresTaps && styles.untappable}
                onPress={event.tap}
            />
            {event.question === 'note' ? (
                <OffsiteNoteSheet type={event.type} send={event.send} onClose={event.closeQuestion} />
            ) : null}
            {event.question === 'leavingTime' ? (
                <LeavingTimeSheet clock={clock} onClose={event.closeQuestion} />
            ) : null}
        </>
    );
};

// Once the clock has moved, even if the reply was lost, no failure, retry or sheet of the last event remains.
const ClockButton = ({ clock }) => (
    <NextEvent key={clock?.version} clock={clock} ignoresTaps={useHasJustMoved(clock)} />
);

const styles = StyleSheet.create({
    untappable: { pointerEvents: 'none' },
});

export default ClockButton;
