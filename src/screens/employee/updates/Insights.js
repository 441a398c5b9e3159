// One's own attendance rate for the month, and the headcount by department.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Panel, QueryState } from '../../../components/kit';
import HeadcountChart from '../../../components/updates/HeadcountChart';
import { useCatalog } from '../../../hooks/session';

const Insights = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const structure = [useCatalog('headcount'), useCatalog('departments')];
    return (
        <>
            <Panel
                padded
                title={t('updates.insights.headcount')}
                action={{ label: t('common.seeAll'), onPress: () => navigation.navigate('OrgTree') }}
            >
                <QueryState compact query={structure}>
                    {(headcount, departments) => (
                        <HeadcountChart headcount={headcount} departments={departments} />
                    )}
                </QueryState>
            </Panel>
        </>
    );
};

export default Insights;
