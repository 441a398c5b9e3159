const LatestNews = () => null;

export default LatestNews;
