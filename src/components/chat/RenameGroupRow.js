// The row that renames a group.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRenameGroupForm } from '../../hooks/chatGroup';
import { FormSheet, FormText, ListRow } from '../kit';

const RenameSheet = ({ group, onClose }) => {
    const { t } = useTranslation();
    const form = useRenameGroupForm(group, onClose);
    return (
        <FormSheet form={form} title={t('chat.group.rename')} onClose={onClose}>
            <FormText last autoFocus form={form} name="title" label={t('chat.group.name')} />
        </FormSheet>
    );
};

const RenameGroupRow = ({ group }) => {
    const { t } = useTranslation();
    const [isOpen, setIsOpen] = useState(false);
    return (
        <>
            <ListRow icon="pencil-outline" title={t('chat.group.rename')} onPress={() => setIsOpen(true)} />
            {isOpen ? <RenameSheet group={group} onClose={() => setIsOpen(false)} /> : null}
        </>
    );
};

export default RenameGroupRow;
