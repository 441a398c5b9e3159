// What the organization knows of the signed-in person, of which the photo and the phone are theirs to change.
import { useNavigation } from '@react-navigation/native';
import { itemOf } from '@staffroom/functions/domain/catalog';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import PersonHeading from '../../../components/directory/PersonHeading';
import { ListRow, Panel } from '../../../components/kit';
import PhoneSheet from '../../../components/profile/PhoneSheet';
import PhotoButtons from '../../../components/profile/PhotoButtons';
import { useDirectory } from '../../../hooks/directory';
import { useCatalog, useOrganization } from '../../../hooks/session';
import { formatDay } from '../../../utils/format';

const OwnDetails = ({ me }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const [isEditingPhone, setIsEditingPhone] = useState(false);
    const organization = useOrganization().data;
    const department = itemOf(useCatalog('departments').data, me.departmentId);
    const manager = useDirectory({ enabled: Boolean(me.managerId) }).data?.byId[me.managerId];
    const employment = [
        { title: t('profile.organization'), value: organization?.name },
        { title: t('directory.person.department'), value: department?.name },
        {
            title: t('directory.person.manager'),
            value: manager?.fullName,
            onPress: () => navigation.navigate('Person', { id: me.managerId }),
        },
        { title: t('profile.employeeNumber'), value: me.employeeNumber },
        { title: t('profile.startDate'), value: me.startDate && formatDay(me.startDate) },
    ].filter(({ value }) => value);
    return (
        <>
            <PersonHeading person={me}>
                <PhotoButtons hasPhoto={Boolean(me.photoUrl)} />
            </PersonHeading>
            <Panel title={t('profile.contact')}>
                <ListRow
                    icon="phone-outline"
                    title={me.phone ?? t('profile.phone.add')}
                    subtitle={t('directory.person.phone')}
                    onPress={() => setIsEditingPhone(true)}
                />
                <ListRow icon="email-outline" title={me.email} subtitle={t('directory.person.email')} />
            </Panel>
            <Panel title={t('profile.employment')} note={t('profile.askHr')}>
                {employment.map((fact) => (
                    <ListRow key={fact.title} {...fact} />
                ))}
            </Panel>
            {isEditingPhone ? <PhoneSheet phone={me.phone} onClose={() => setIsEditingPhone(false)} /> : null}
        </>
    );
};

export default OwnDetails;
