// A person's own work week, or null while they follow the organization's.
import { useTranslation } from 'react-i18next';
import { SwitchBox } from '../../../components/kit';
import WorkWeekBox from '../../../components/people/WorkWeekBox';
import { useOrganization } from '../../../hooks/session';

const OwnWeekBox = (box) => {
    const { t } = useTranslation();
    const usualWeek = useOrganization().data?.workWeek ?? [];
    return (
        <>
            <SwitchBox
                label={t('people.form.ownWeek')}
                hint={t('people.form.ownWeekHint')}
                value={Boolean(box.value)}
                onChange={(isOn) => box.onChange(isOn ? usualWeek : null)}
            />
            {box.value ? <WorkWeekBox {...box} /> : null}
        </>
    );
};

export default OwnWeekBox;
