// Explains a balance, line by line. HR can adjust it from here.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMayAdjust, useThisYear } from '../../hooks/leave';
import { formatInstant, formatSigned, joinFacts } from '../../utils/format';
import { formatDayCount } from '../../utils/leaveText';
import { BottomSheet, Button, ListRow, Panel, Text } from '../kit';
import AdjustSheet from './AdjustSheet';
import BalanceFigures from './BalanceFigures';

const LineRow = ({ line, year }) => {
    const { t } = useTranslation();
    const isForecast = year > useThisYear();
    const reasons = {
        prorated: () => t('leave.balance.started', { date: line.startDate }),
        afterLeaving: () => t('leave.balance.ended', { date: line.leftOn }),
        carriedOver: () =>
            joinFacts(
                t(isForecast ? 'leave.balance.unusedSoFar' : 'leave.balance.unused', line),
                line.unused > line.days && t('leave.balance.capped', line),
            ),
        adjustment: () => `${line.reason}\n${joinFacts(line.byName, formatInstant(line.at, 'medium'))}`,
    };
    return (
        <ListRow
            title={t(`leave.balance.lines.${line.kind}`, { year, lastYear: year - 1 })}
            subtitle={reasons[line.kind]?.()}
            value={formatSigned(line.days)}
            lines={0}
        />
    );
};

const BalanceSheet = ({ balance, onClose }) => {
    const { t } = useTranslation();
    const [isAdjusting, setIsAdjusting] = useState(false);
    const mayAdjust = useMayAdjust(balance.employeeId);
    const { name, year, uncapped, used, pending, left } = balance;
    const lines = [...balance.lines, { kind: 'used', days: -used }, { kind: 'pending', days: -pending }];
    return (
        <BottomSheet
            title={joinFacts(name, year)}
            onClose={onClose}
            footer={
                mayAdjust && !uncapped ? (
                    <Button
                        variant="secondary"
                        label={t('leave.adjust.title')}
                        onPress={() => setIsAdjusting(true)}
                    />
                ) : null
            }
        >
            <Panel note={uncapped ? t('leave.balance.noLimitNote') : null}>
                <BalanceFigures balance={balance} />
            </Panel>
            {uncapped ? null : (
                <Panel>
                    {lines.map((line) => (
                        <LineRow key={line.id ?? line.kind} line={line} year={year} />
                    ))}
                    <ListRow
                        title={t('leave.balance.figures.left')}
                        trailing={
                            <Text variant="title" tabular>
                                {formatDayCount(left)}
                            </Text>
                        }
                    />
                </Panel>
            )}
            {isAdjusting ? <AdjustSheet balance={balance} onClose={() => setIsAdjusting(false)} /> : null}
        </BottomSheet>
    );
};

export default BalanceSheet;
