// Exporting a file, with how far it has come.
import { t } from 'i18next';
import { useState } from 'react';
import { saveExport } from '../services/exports.service';
import { showToast } from '../utils/toast';
import { useAction } from './data';

/** A change whose input is `{ kind, month?, year?, filter? }`. `rowCount` grows while it runs. */
export const useExport = () => {
    const [rowCount, setRowCount] = useState(0);
    const action = useAction(async (request) => {
        setRowCount(0);
        const name = await saveExport(request, setRowCount);
        if (name) {
            showToast(t('monthEnd.exports.saved', { name }));
        }
    });
    return { ...action, rowCount };
};
