import { formatDuration, formatTime, getDaysUntil, toDate } from './dates';
import { BYTES_PER_MEGABYTE } from './files';
import { formatMoney, formatNumber, formatPercent, formatPriceRange } from './numberFormat';
import { formatRate } from './rates';
import { joinParts } from './text';

const BYTES_PER_KILOBYTE = 1024;
const DAYS_PER_WEEK = 7;
const SECONDS_PER_MINUTE = 60;

function createNumberFormatters(t, language) {
  const getUnitSymbol = unit => t(`reference.unitSymbols.${unit}`);
  return {
    formatNumber: (value, options) => formatNumber(value, language, options),
    formatPercent: (value, options) => formatPercent(value, language, options),
    formatRate: (rate, decimals) => formatRate(rate, language, decimals),
    formatMoney: (amount, currency, options) => formatMoney(amount, currency, language, options),
    formatPriceRange: (minimum, maximum, currency, options) =>
      formatPriceRange(minimum, maximum, currency, language, options),

    /** `$3.20 / m` */
    formatUnitPrice: (amount, currency, unit) =>
      `${formatMoney(amount, currency, language)} / ${getUnitSymbol(unit)}`,

    /** `12,000 m`, `500 pcs` */
    formatQuantity: (quantity, unit) =>
      t(`reference.quantities.${unit}`, {
        count: Number(quantity),
        quantity: formatNumber(quantity, language),
      }),

    /** `420 KB`, `2.4 MB` */
    formatFileSize(byteCount) {
      if (byteCount < BYTES_PER_MEGABYTE) {
        return t('common.files.kilobytes', { size: Math.ceil(byteCount / BYTES_PER_KILOBYTE) });
      }
      const size = formatNumber(byteCount / BYTES_PER_MEGABYTE, language, { maxDecimals: 1 });
      return t('common.files.megabytes', { size });
    },
  };
}

function createDateFormatters(t, language) {
  const relativeTimeFormat = new Intl.RelativeTimeFormat(language, { style: 'short' });

  /** `16 Jan`, with the year when it is not the current one unless `withYear` decides. */
  function formatDate(value, { withYear } = {}) {
    const date = toDate(value);
    const showsYear = withYear ?? date.getFullYear() !== new Date().getFullYear();
    const month = t(`common.dates.months.${date.getMonth() + 1}`);
    return joinParts([date.getDate(), month, showsYear && date.getFullYear()], ' ');
  }

  /** `Today`, `Yesterday` or the date. */
  function formatDay(value) {
    const dayOffset = getDaysUntil(value);
    if (dayOffset === 0) {
      return t('common.dates.today');
    }
    return dayOffset === -1 ? t('common.dates.yesterday') : formatDate(value);
  }

  return {
    formatDate,
    formatDay,
    formatTime,
    formatDuration,

    /** `42 s`, `4 min`: a duration that cannot be mistaken for the time of day beside it. */
    formatCallDuration: seconds =>
      seconds < SECONDS_PER_MINUTE
        ? t('common.dates.seconds', { total: seconds })
        : t('common.dates.minutes', { total: Math.round(seconds / SECONDS_PER_MINUTE) }),

    /** `Today, 09:05`, `8 Jan, 10:12` */
    formatDateTime: value => `${formatDay(value)}, ${formatTime(value)}`,

    /** `As of 8 Jan, 10:12` */
    formatAsOf: value => t('markets.asOf', { date: formatDate(value), time: formatTime(value) }),

    /** For a list row: `09:12`, `Yesterday`, `Friday`, `6 Jan`. */
    formatListTime(value) {
      const ageInDays = -getDaysUntil(value);
      if (ageInDays === 0) {
        return formatTime(value);
      }
      return ageInDays > 1 && ageInDays < DAYS_PER_WEEK
        ? t(`common.dates.weekdays.${toDate(value).getDay()}`)
        : formatDay(value);
    },

    /** `Just now`, `5 min. ago`, `2 hr. ago`, `3 days ago`, then the date. */
    formatRelativeTime(value) {
      const minutes = Math.floor((Date.now() - toDate(value)) / 60_000);
      const hours = Math.floor(minutes / 60);
      const days = Math.floor(hours / 24);
      if (minutes < 1) {
        return t('common.dates.justNow');
      }
      if (hours < 1) {
        return relativeTimeFormat.format(-minutes, 'minute');
      }
      if (days < 1) {
        return relativeTimeFormat.format(-hours, 'hour');
      }
      return days < DAYS_PER_WEEK ? relativeTimeFormat.format(-days, 'day') : formatDate(value);
    },

    /** `6 days left`, `Last day`, or the date once `deadline` has passed. */
    formatDaysLeft(deadline) {
      const count = getDaysUntil(deadline);
      if (count < 0) {
        return formatDate(deadline);
      }
      return count === 0 ? t('common.dates.lastDay') : t('common.dates.daysLeft', { count });
    },

    /** `21 days` */
    formatDayCount: count => t('common.dates.dayCount', { count }),
  };
}

/** Returns every formatter, bound to `language` and its translation function `t`. */
export function createFormatters(t, language) {
  return {
    ...createNumberFormatters(t, language),
    ...createDateFormatters(t, language),

    /** `Bursa, Türkiye` */
    formatLocation: (city, country) =>
      joinParts([city, country && t(`reference.countries.${country}`)], ', '),

    /** `Azerbaijan, Kazakhstan` */
    formatCountries: countries =>
      countries.map(country => t(`reference.countries.${country}`)).join(', '),
    /** `Textiles, Apparel` */
    formatSectors: sectors => sectors.map(sector => t(`reference.sectors.${sector}`)).join(', '),

    /** The name of a member summary, or `Deleted member`. */
    formatMemberName: member => member?.name ?? t('common.deletedMember'),
  };
}
