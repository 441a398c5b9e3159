// Today where the phone is. Chat and notifications go by it, not by the organization's day.
import { phoneDayAt } from '../utils/recentDays';
import { useClock } from './time';

export const usePhoneDay = () => useClock(phoneDayAt);
