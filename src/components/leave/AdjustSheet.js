// HR adds days to a balance or takes days from it, and says why.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdjustmentForm } from '../../hooks/leave';
import { joinFacts } from '../../utils/format';
import { formatDaysLeft } from '../../utils/leaveText';
import { FormSheet, FormText, SegmentBar, Text } from '../kit';

const AdjustSheet = ({ balance, onClose }) => {
    const { t } = useTranslation();
    const [isDeduction, setIsDeduction] = useState(false);
    const form = useAdjustmentForm(balance, isDeduction, onClose);
    return (
        <FormSheet form={form} title={t('leave.adjust.title')} onClose={onClose}>
            <Text tone="muted">{joinFacts(balance.name, balance.year, formatDaysLeft(balance))}</Text>
            <SegmentBar
                label={t('leave.adjust.direction')}
                options={[
                    { value: false, label: t('leave.adjust.add') },
                    { value: true, label: t('leave.adjust.take') },
                ]}
                value={isDeduction}
                onChange={setIsDeduction}
            />
            <FormText
                form={form}
                name="days"
                label={t('leave.adjust.days')}
                inputMode="decimal"
                next="reason"
            />
            <FormText
                form={form}
                name="reason"
                label={t('leave.reason')}
                hint={t('leave.seenByEmployee')}
                last
            />
        </FormSheet>
    );
};

export default AdjustSheet;
