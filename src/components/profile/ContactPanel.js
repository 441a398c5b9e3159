// One's own work phone, which can be changed, and work e-mail.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, Panel } from '../kit';
import PhoneSheet from './PhoneSheet';

const ContactPanel = ({ employee: { phone, email } }) => {
    const { t } = useTranslation();
    const [isEditing, setIsEditing] = useState(false);
    return (
        <>
            <Panel title={t('profile.contact')}>
                <ListRow
                    icon="phone-outline"
                    title={phone ?? t('profile.phone.add')}
                    subtitle={t('directory.person.phone')}
                    onPress={() => setIsEditing(true)}
                />
                <ListRow icon="email-outline" title={email} subtitle={t('directory.person.email')} />
            </Panel>
            {isEditing ? <PhoneSheet phone={phone} onClose={() => setIsEditing(false)} /> : null}
        </>
    );
};

export default ContactPanel;
