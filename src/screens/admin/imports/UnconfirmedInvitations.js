// The people whom an import was mailing when the server stopped. Each leads to where they can be invited again.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Callout, ListRow, Panel, Portrait } from '../../../components/kit';

const UnconfirmedInvitations = ({ people }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return people.length > 0 ? (
        <>
            <Callout
                tone="warning"
                title={t('imports.run.unconfirmed', { count: people.length })}
                message={t('imports.run.unconfirmedHint')}
            />
            <Panel>
                {people.map(({ id, fullName }) => (
                    <ListRow
                        key={id}
                        leading={<Portrait name={fullName} />}
                        title={fullName}
                        onPress={() => navigation.navigate('EmployeeDetail', { id })}
                    />
                ))}
            </Panel>
        </>
    ) : null;
};

export default UnconfirmedInvitations;
