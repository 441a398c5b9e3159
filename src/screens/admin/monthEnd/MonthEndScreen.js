// One list of a month's loose ends, and closing or reopening it.
import { useTranslation } from 'react-i18next';
import { ListPage, MonthStepper } from '../../../components/kit';
import { useMonthReview } from '../../../hooks/monthEnd';
import ClosedFooter from './ClosedFooter';
import ClosingFooter from './ClosingFooter';
import { DisagreementRow, MissingClockOutRow, WaitingApprovalRow } from './LooseEndRows';
import { useRouteMonth } from './useRouteMonth';

const ROWS = {
    missingClockOuts: MissingClockOutRow,
    approvals: WaitingApprovalRow,
    disagreements: DisagreementRow,
};

const MonthEndScreen = () => {
    const { t } = useTranslation();
    const stepper = useRouteMonth();
    const { month } = stepper;
    const review = useMonthReview(month);

    const items = Object.entries(ROWS).flatMap(([section, Row]) => {
        const looseEnds = review.data?.[section] ?? [];
        const context = section === 'disagreements' && review.hasNextPage ? 'more' : undefined;
        const heading = t(`monthEnd.sections.${section}`, { total: looseEnds.length, context });
        const rows = looseEnds.map((looseEnd, index) => ({ id: `${section} ${index}`, Row, looseEnd }));
        return rows.length > 0 ? [{ id: section, heading }, ...rows] : [];
    });
    const footer = review.data?.isClosed ? (
        <ClosedFooter month={month} />
    ) : (
        <ClosingFooter month={month} review={review.data} />
    );

    return (
        <ListPage
            title={t('monthEnd.title')}
            toolbar={<MonthStepper {...stepper} />}
            query={review}
            items={items}
            scrollsToTopOn={month}
            renderRow={({ Row, looseEnd }) => <Row {...looseEnd} />}
            footer={review.data ? footer : null}
            empty={{
                icon: 'check-all',
                tone: 'success',
                title: t('monthEnd.clean'),
                message: t('monthEnd.cleanHint'),
            }}
        />
    );
};

export default MonthEndScreen;
