// The time zone and work week of an organization's form.
import { useTranslation } from 'react-i18next';
import { FormField } from '../kit';
import TimezoneBox from './TimezoneBox';
import WorkWeekBox from './WorkWeekBox';

const WorkingTimeFields = ({ form }) => {
    const { t } = useTranslation();
    return (
        <>
            <FormField
                as={TimezoneBox}
                form={form}
                name="timezone"
                label={t('people.organization.timezone')}
                hint={t('people.organization.timezoneHint')}
            />
            <FormField
                as={WorkWeekBox}
                form={form}
                name="workWeek"
                label={t('people.fields.workWeek')}
                hint={t('people.organization.workWeekHint')}
            />
        </>
    );
};

export default WorkingTimeFields;
