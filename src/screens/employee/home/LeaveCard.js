const LeaveCard = () => null;

export default LeaveCard;
