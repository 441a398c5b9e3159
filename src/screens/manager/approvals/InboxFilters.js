// The inbox's views and kinds, with how many requests wait in each.
import { useTranslation } from 'react-i18next';
import { KINDS } from '../../../components/approvals/kinds';
import { ChipBar, SegmentBar } from '../../../components/kit';
import { useWaiting } from '../../../hooks/approvals';
import { useIsHr } from '../../../hooks/session';

const InboxFilters = ({ view, kind, onView, onKind }) => {
    const { t } = useTranslation();
    const { counts, total } = useWaiting();
    const views = useIsHr() ? ['pending', 'history', 'everyone'] : ['pending', 'history'];
    const option = (value, label, count) => ({
        value,
        label: count > 0 ? t('approvals.counted', { label, count }) : label,
    });
    const kinds = Object.keys(KINDS).map((each) =>
        option(each, t(`approvals.kinds.${each}.filter`), view === 'pending' ? counts[each] : 0),
    );
    return (
        <>
            <SegmentBar
                label={t('approvals.title')}
                options={views.map((each) =>
                    option(each, t(`approvals.views.${each}`), each === 'pending' ? total : 0),
                )}
                value={view}
                onChange={onView}
            />
            <ChipBar
                label={t('approvals.kindFilter')}
                options={[option(null, t('approvals.allKinds')), ...kinds]}
                value={kind}
                onChange={onKind}
            />
        </>
    );
};

export default InboxFilters;
