// What is left to do with a closed month: export it, or reopen it with a reason.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, Callout, FormSheet, FormText, Text } from '../../../components/kit';
import { useReopeningForm } from '../../../hooks/monthEnd';

const ReopenSheet = ({ month, onClose }) => {
    const { t } = useTranslation();
    const form = useReopeningForm(month, onClose);
    return (
        <FormSheet
            form={form}
            title={t('monthEnd.reopen.question', { month })}
            submitLabel={t('monthEnd.reopen.confirm')}
            onClose={onClose}
        >
            <Text tone="muted">{t('monthEnd.reopen.message')}</Text>
            <FormText
                last
                form={form}
                name="reason"
                label={t('audit.parts.reason')}
                hint={t('monthEnd.reopen.reasonHint')}
            />
        </FormSheet>
    );
};

const ClosedFooter = ({ month }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const [isAsking, setIsAsking] = useState(false);
    return (
        <>
            <Callout tone="success" icon="lock-outline" message={t('monthEnd.closed')} />
            <ButtonRow>
                <Button
                    variant="secondary"
                    label={t('monthEnd.reopen.action')}
                    onPress={() => setIsAsking(true)}
                />
                <Button
                    label={t('monthEnd.export')}
                    onPress={() => navigation.navigate('Exports', { month })}
                />
            </ButtonRow>
            {isAsking ? <ReopenSheet month={month} onClose={() => setIsAsking(false)} /> : null}
        </>
    );
};

export default ClosedFooter;
