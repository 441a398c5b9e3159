// A screen that is one long list.
import PageFrame from './PageFrame';
import PanelList from './PanelList';

const ListPage = ({ query, items, renderRow, header, empty, scrollsToTopOn, ...frame }) => (
    <PageFrame {...frame}>
        <PanelList {...{ query, items, renderRow, header, empty, scrollsToTopOn }} />
    </PageFrame>
);

export default ListPage;
