// A screen that is one long list.
import PageFrame from './PageFrame';
import PanelList from './PanelList';

const ListPage = ({ query, items, renderRow, header, empty, ...frame }) => (
    <PageFrame {...frame}>
        <PanelList query={query} items={items} renderRow={renderRow} header={header} empty={empty} />
    </PageFrame>
);

export default ListPage;
