// The signed-in person's payslips. They are held in memory only, and only while a screen shows them.
import { ownPayslips } from '@staffroom/functions/domain/sources/payslips';
import { useIsAppInFront } from '../context/foreground';
import { useAnswer, useLivePages } from './data';
import { useIsRechecked } from './recheck';

export const FORGET_AT_ONCE = { gcTime: 0 };

export const usePayslips = () => useLivePages(ownPayslips, {}, FORGET_AT_ONCE);

export const usePayslip = (id) => useAnswer('getPayslip', { id }, FORGET_AT_ONCE);

/** Amounts show only after the re-check, and never in the phone's app switcher. */
export const useMayShowPay = () => {
    const isAppInFront = useIsAppInFront();
    return useIsRechecked() && isAppInFront;
};
