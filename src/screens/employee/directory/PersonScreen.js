// A colleague's card. It is one list, because a manager may have hundreds of reports.
import { itemOf } from '@staffroom/functions/domain/catalog';
import { useTranslation } from 'react-i18next';
import PersonHeading from '../../../components/directory/PersonHeading';
import PersonRow from '../../../components/directory/PersonRow';
import RemovePhotoButton from '../../../components/directory/RemovePhotoButton';
import { Button, IconButton, ListPage, ListRow } from '../../../components/kit';
import { useMessagePerson } from '../../../hooks/chat';
import { useDirectory } from '../../../hooks/directory';
import { useAccount, useCatalog, useIsHr } from '../../../hooks/session';
import { call, writeTo } from '../../../utils/links';

const LEAVES_THE_APP = { tone: 'accent', chevron: false };

const section = (heading, rows) => (rows.length > 0 ? [{ id: heading, heading }, ...rows] : []);

const PersonScreen = ({ navigation, route }) => {
    const { t } = useTranslation();
    const { id } = route.params;
    const directory = useDirectory();
    const departments = useCatalog('departments').data;
    const messagePerson = useMessagePerson();
    const isHr = useIsHr();
    const isSelf = useAccount().employeeId === id;
    const person = directory.data?.byId[id];
    const mayRemovePhoto = isHr && !isSelf && Boolean(person?.photoUrl);

    const rowsOf = ({ departmentId, managerId, phone, email }, { people, byId }) => {
        const facts = [
            {
                icon: 'sitemap-outline',
                title: itemOf(departments, departmentId)?.name,
                subtitle: t('directory.person.department'),
                onPress: () => navigation.push('OrgTree', { id: departmentId }),
            },
            {
                ...LEAVES_THE_APP,
                icon: 'phone-outline',
                title: phone,
                subtitle: t('directory.person.phone'),
                onPress: () => call(phone),
            },
            {
                ...LEAVES_THE_APP,
                icon: 'email-outline',
                title: email,
                subtitle: t('directory.person.email'),
                onPress: () => writeTo(email),
            },
        ];
        const reports = people.filter((each) => each.managerId === id);
        return [
            ...facts.filter(({ title }) => title).map((fact) => ({ id: fact.icon, fact })),
            ...section(t('directory.person.manager'), [byId[managerId]].filter(Boolean)),
            ...section(t('directory.person.reports', { count: reports.length }), reports),
        ];
    };

    return (
        <ListPage
            title={t(isSelf ? 'directory.person.ownTitle' : 'directory.person.title')}
            actions={
                isHr ? (
                    <IconButton
                        icon="account-edit-outline"
                        label={t('directory.person.manage')}
                        onPress={() => navigation.navigate('EmployeeDetail', { id })}
                    />
                ) : null
            }
            query={directory}
            header={
                person ? (
                    <PersonHeading person={person}>
                        {mayRemovePhoto ? <RemovePhotoButton person={person} /> : null}
                    </PersonHeading>
                ) : null
            }
            items={person ? rowsOf(person, directory.data) : []}
            renderRow={(row) => (row.fact ? <ListRow {...row.fact} /> : <PersonRow person={row} />)}
            empty={{
                icon: 'account-off-outline',
                title: t('directory.person.gone'),
                message: t('directory.person.goneHint'),
            }}
            footer={
                person && !isSelf ? (
                    <Button
                        icon="message-text-outline"
                        label={t('directory.person.message')}
                        onPress={() => messagePerson(id)}
                    />
                ) : null
            }
        />
    );
};

export default PersonScreen;
