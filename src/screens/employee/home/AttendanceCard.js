const AttendanceCard = () => null;

export default AttendanceCard;
