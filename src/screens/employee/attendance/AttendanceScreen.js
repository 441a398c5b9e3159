import { useTranslation } from 'react-i18next';
import { Page, Placeholder } from '../../../components/kit';

const AttendanceScreen = () => {
    const { t } = useTranslation();
    return (
        <Page title={t('common.tabs.Attendance')}>
            <Placeholder title={t('common.nothingYet')} />
        </Page>
    );
};

export default AttendanceScreen;
