// What HR has recorded of one's own employment.
import { useNavigation } from '@react-navigation/native';
import { itemOf } from '@staffroom/functions/domain/catalog';
import { useTranslation } from 'react-i18next';
import { useDirectory } from '../../hooks/directory';
import { useCatalog, useOrganization } from '../../hooks/session';
import { formatDay } from '../../utils/format';
import { ListRow, Panel } from '../kit';

const EmploymentPanel = ({ employee: { departmentId, managerId, employeeNumber, startDate } }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const organization = useOrganization().data;
    const department = itemOf(useCatalog('departments').data, departmentId);
    const manager = useDirectory({ enabled: Boolean(managerId) }).data?.byId[managerId];
    const facts = [
        { title: t('profile.organization'), value: organization?.name },
        { title: t('directory.person.department'), value: department?.name },
        {
            title: t('directory.person.manager'),
            value: manager?.fullName,
            onPress: () => navigation.navigate('Person', { id: managerId }),
        },
        { title: t('profile.employeeNumber'), value: employeeNumber },
        { title: t('profile.startDate'), value: startDate && formatDay(startDate) },
    ].filter(({ value }) => value);
    return (
        <Panel title={t('profile.employment')} note={t('profile.askHr')}>
            {facts.map((fact) => (
                <ListRow key={fact.title} {...fact} />
            ))}
        </Panel>
    );
};

export default EmploymentPanel;
