// Starting a group.
import { useTranslation } from 'react-i18next';
import { FormField, FormPage, FormText } from '../../../components/kit';
import PersonBox from '../../../components/people/PersonBox';
import { useNewGroupForm } from '../../../hooks/chatGroup';
import { useAccount } from '../../../hooks/session';

const NewGroupScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const { employeeId } = useAccount();
    const form = useNewGroupForm(({ id }) => navigation.replace('Conversation', { id }));
    return (
        <FormPage form={form} title={t('chat.group.new')} submitLabel={t('chat.group.create')}>
            <FormText autoFocus form={form} name="title" label={t('chat.group.name')} enterKeyHint="done" />
            <FormField
                multiple
                as={PersonBox}
                form={form}
                name="memberIds"
                label={t('chat.group.people')}
                hint={t('chat.privacy')}
                except={[employeeId]}
            />
        </FormPage>
    );
};

export default NewGroupScreen;
