// The month that a screen shows, last month at first, as a `MonthStepper`'s props.
import { useNavigation, useRoute } from '@react-navigation/native';
import { addMonths, firstDayOf, isDay, monthOf } from '@staffroom/functions/domain/days';
import { useToday } from '../../../hooks/session';

export const useRouteMonth = () => {
    const navigation = useNavigation();
    const linked = useRoute().params?.month;
    const last = monthOf(useToday());
    return {
        month: isDay(firstDayOf(linked)) ? linked : addMonths(last, -1),
        last,
        onChange: (month) => navigation.setParams({ month }),
    };
};
