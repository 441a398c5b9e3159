// A row for each kind of loose end, leading to where it is put right.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, StatusLabel } from '../../../components/kit';
import PersonPortrait from '../../../components/people/PersonPortrait';
import { formatDay, formatDayRange, joinFacts } from '../../../utils/format';
import DisagreementSheet from './DisagreementSheet';

const LooseEndRow = ({ person, status, ...row }) => (
    <ListRow
        leading={<PersonPortrait person={person} />}
        title={person.fullName}
        below={<StatusLabel {...status} />}
        {...row}
    />
);

export const MissingClockOutRow = ({ day, isOpen, employeeId, ...person }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const status = isOpen
        ? { tone: 'danger', label: t('monthEnd.shiftOpen') }
        : { tone: 'warning', label: t('attendance.missing.unconfirmed') };
    return (
        <LooseEndRow
            person={person}
            subtitle={formatDay(day, 'full')}
            status={status}
            onPress={() => navigation.navigate('AttendanceDay', { id: day, employeeId })}
        />
    );
};

export const WaitingApprovalRow = ({ id, kind, firstDay, lastDay, ownerName, ...person }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const label = ownerName ? t('monthEnd.waitsFor', { name: ownerName }) : t('monthEnd.waitsForHr');
    return (
        <LooseEndRow
            person={person}
            subtitle={joinFacts(t(`approvals.kinds.${kind}.name`), formatDayRange(firstDay, lastDay))}
            status={{ tone: 'warning', label }}
            onPress={() => navigation.navigate('Approval', { id })}
        />
    );
};

export const DisagreementRow = (week) => {
    const { t } = useTranslation();
    const [opened, setOpened] = useState(null);
    return (
        <>
            <LooseEndRow
                person={week}
                subtitle={t('monthEnd.disagreement.week', { day: week.weekStart })}
                status={{ label: t('monthEnd.disagreement.days', { count: week.days.length }) }}
                onPress={() => setOpened(week)}
            />
            {opened ? <DisagreementSheet week={opened} onClose={() => setOpened(null)} /> : null}
        </>
    );
};
