// The app's strings. In one, `{{x, day}}` and `{{x, month}}` format a value for the phone's locale.
import 'intl-pluralrules';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { formatDay, formatMonth, formatNumber } from '../utils/format';
import * as en from './en';

i18next.use(initReactI18next).init({
    lng: 'en',
    resources: { en: { translation: { ...en } } },
    initAsync: false,
    // React draws text as text, so escaping would show as entities.
    interpolation: { escapeValue: false },
});

i18next.services.formatter.add('day', (day) => formatDay(day));
i18next.services.formatter.add('month', (month) => formatMonth(month));
i18next.services.formatter.add('number', (number) => formatNumber(number));
