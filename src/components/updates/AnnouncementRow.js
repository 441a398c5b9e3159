// An announcement in a list, which opens it.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatInstant, joinFacts } from '../../utils/format';
import { Dot, ListRow, Text } from '../kit';

// Enough to fill two lines on a tablet, and no more for a screen reader to read out.
const openingOf = (body) => [...body.replace(/\s+/g, ' ')].slice(0, 240).join('');

const AnnouncementRow = ({ announcement: { id, title, body, authorName, publishedAt }, isUnread }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <ListRow
            title={title}
            subtitle={openingOf(body)}
            below={
                <Text variant="caption" numberOfLines={1}>
                    {joinFacts(formatInstant(publishedAt, 'medium'), authorName)}
                </Text>
            }
            trailing={isUnread ? <Dot label={t('common.unread')} /> : null}
            onPress={() => navigation.navigate('Announcement', { id })}
        />
    );
};

export default AnnouncementRow;
