// A form's choice of people for a group.
import { useTranslation } from 'react-i18next';
import { FormField } from '../kit';
import PersonBox from '../people/PersonBox';

const MembersField = (props) => {
    const { t } = useTranslation();
    return <FormField multiple as={PersonBox} name="memberIds" label={t('chat.group.people')} {...props} />;
};

export default MembersField;
