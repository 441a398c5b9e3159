// HR's labelled choice of one employee, by default among those who are active or invited.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useEmployee } from '../../hooks/session';
import { PickerBox } from '../kit';
import EmployeeSheet from './EmployeeSheet';

const EmployeeBox = ({ value, statuses = ['active', 'invited'], exceptId, onChange, ...box }) => {
    const { t } = useTranslation();
    const [isOpen, setIsOpen] = useState(false);
    const picked = useEmployee(value).data;
    const pick = (employeeId) => {
        setIsOpen(false);
        onChange(employeeId);
    };
    return (
        <>
            <PickerBox
                text={value ? (picked?.fullName ?? t('common.loading')) : null}
                onOpen={() => setIsOpen(true)}
                onClear={() => onChange(null)}
                {...box}
            />
            {isOpen ? (
                <EmployeeSheet
                    title={box.label}
                    statuses={statuses}
                    exceptId={exceptId}
                    onPick={pick}
                    onClose={() => setIsOpen(false)}
                />
            ) : null}
        </>
    );
};

export default EmployeeBox;
