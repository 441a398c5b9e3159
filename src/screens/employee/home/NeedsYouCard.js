const NeedsYouCard = () => null;

export default NeedsYouCard;
