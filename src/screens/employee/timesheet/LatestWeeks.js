// One's latest weeks and where each stands, so that a returned or forgotten one is seen.
import { useTranslation } from 'react-i18next';
import { ListRow, Panel } from '../../../components/kit';
import StageLabel from '../../../components/timesheets/StageLabel';
import { useLatestWeeks } from '../../../hooks/timesheets';
import { formatDuration } from '../../../utils/format';
import { weekText } from '../../../utils/timesheetText';

const LatestWeeks = ({ except, onOpen }) => {
    const { t } = useTranslation();
    const weeks = useLatestWeeks().filter(({ weekStart, total }) => weekStart !== except && total > 0);
    return weeks.length > 0 ? (
        <Panel title={t('timesheets.latestWeeks')}>
            {weeks.map((week) => (
                <ListRow
                    key={week.id}
                    title={weekText(week.weekStart)}
                    below={<StageLabel week={week} />}
                    value={formatDuration(week.total)}
                    onPress={() => onOpen(week.weekStart)}
                />
            ))}
        </Panel>
    ) : null;
};

export default LatestWeeks;
