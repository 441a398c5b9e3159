const FirstStepsCard = () => null;

export default FirstStepsCard;
