import type { Language } from '../domain/locale';

/** Day.js format strings. */
export interface DatePatterns {
  date: string;
  dayAndMonth: string;
  weekdayAndDate: string;
}

interface DateFormats {
  /** In the shape of a Day.js locale. Weekdays start with Sunday. */
  names: Record<'months' | 'monthsShort' | 'weekdaysShort' | 'weekdaysMin', string[]>;
  month: string;
  dayFirst: DatePatterns;
  /** Absent if the language puts the day before a month's name in every region. */
  monthFirst?: DatePatterns;
  /** Before and after noon. */
  dayPeriods: [string, string];
}

const DAY_FIRST = { date: 'D MMM YYYY', dayAndMonth: 'D MMM', weekdayAndDate: 'ddd D MMM' };

const splitWords = (text: string): string[] => text.split(' ');

export const DATE_FORMATS: Record<Language, DateFormats> = {
  en: {
    names: {
      months: splitWords(
        'January February March April May June July August September October November December',
      ),
      monthsShort: splitWords('Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'),
      weekdaysShort: splitWords('Sun Mon Tue Wed Thu Fri Sat'),
      weekdaysMin: splitWords('Su Mo Tu We Th Fr Sa'),
    },
    month: 'MMMM YYYY',
    dayFirst: DAY_FIRST,
    monthFirst: { date: 'MMM D, YYYY', dayAndMonth: 'MMM D', weekdayAndDate: 'ddd, MMM D' },
    dayPeriods: ['AM', 'PM'],
  },
  es: {
    names: {
      months: splitWords(
        'Enero Febrero Marzo Abril Mayo Junio Julio Agosto Septiembre Octubre Noviembre Diciembre',
      ),
      monthsShort: splitWords('ene feb mar abr may jun jul ago sep oct nov dic'),
      weekdaysShort: splitWords('dom lun mar mié jue vie sáb'),
      weekdaysMin: splitWords('Do Lu Ma Mi Ju Vi Sá'),
    },
    month: 'MMMM [de] YYYY',
    dayFirst: DAY_FIRST,
    dayPeriods: ['a.m.', 'p.m.'],
  },
  pt: {
    names: {
      months: splitWords(
        'Janeiro Fevereiro Março Abril Maio Junho Julho Agosto Setembro Outubro Novembro Dezembro',
      ),
      monthsShort: splitWords('jan fev mar abr mai jun jul ago set out nov dez'),
      weekdaysShort: splitWords('dom seg ter qua qui sex sáb'),
      weekdaysMin: splitWords('Dom Seg Ter Qua Qui Sex Sáb'),
    },
    month: 'MMMM [de] YYYY',
    dayFirst: DAY_FIRST,
    dayPeriods: ['AM', 'PM'],
  },
};
