// Starting a group.
import { useTranslation } from 'react-i18next';
import MembersField from '../../../components/chat/MembersField';
import { FormPage, FormText } from '../../../components/kit';
import { useNewGroupForm } from '../../../hooks/chatGroup';
import { useAccount } from '../../../hooks/session';

const NewGroupScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const { employeeId } = useAccount();
    const form = useNewGroupForm(({ id }) => navigation.replace('Conversation', { id }));
    return (
        <FormPage form={form} title={t('chat.group.new')} submitLabel={t('chat.group.create')}>
            <FormText autoFocus form={form} name="title" label={t('chat.group.name')} enterKeyHint="done" />
            <MembersField form={form} hint={t('chat.privacy')} except={[employeeId]} />
        </FormPage>
    );
};

export default NewGroupScreen;
