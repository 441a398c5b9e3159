const DevPanel = () => null;

export default DevPanel;
