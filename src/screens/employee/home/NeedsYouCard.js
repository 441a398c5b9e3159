// Home's way to the approvals inbox.
import { useTranslation } from 'react-i18next';
import InboxRow from '../../../components/approvals/InboxRow';

const NeedsYouCard = () => <InboxRow heading={useTranslation().t('approvals.needsYou')} />;

export default NeedsYouCard;
