import { GROWTH_INDICATORS } from '../constants/growthIndicators';
import { formatCount } from './counts';
import {
  countMonthsBetween,
  DAYS_PER_WEEK,
  formatCompactDate,
  formatMonth,
  formatMonthName,
  getMonthOf,
  getMonthStart,
  MONTHS_PER_YEAR,
} from './dates';
import { formatParts } from './units';

const ORDINAL_SUFFIXES = { 1: 'st', 2: 'nd', 3: 'rd' };

export const formatOrdinal = (number) => {
  const isTeen = number > 10 && number < 20;
  return `${number}${(!isTeen && ORDINAL_SUFFIXES[number % 10]) || 'th'}`;
};

/** '62nd', 'Below 1st' or 'Above 99th'. */
export const formatPercentile = (percentile) => {
  if (percentile < 1) {
    return 'Below 1st';
  }
  if (percentile > 99) {
    return 'Above 99th';
  }
  return formatOrdinal(Math.round(percentile));
};

/** '9.3 kg · 75 cm' */
export const formatEntryMeasurements = (entry, unitSystem, separator = ' · ') =>
  Object.values(GROWTH_INDICATORS)
    .filter(({ field }) => entry[field] !== null)
    .map(({ field, getParts }) => formatParts(getParts(entry[field], unitSystem)))
    .join(separator);

/** '62nd · 48th percentile', in the order of formatEntryMeasurements, or null without any. */
export const formatEntryPercentiles = (entry) => {
  const percentiles = Object.values(GROWTH_INDICATORS)
    .map(({ percentileField }) => entry[percentileField])
    .filter((percentile) => percentile !== null);
  if (percentiles.length === 0) {
    return null;
  }
  return `${percentiles.map(formatPercentile).join(' · ')} percentile`;
};

/** Formats the newest weight and the newest height, which can come from different entries. */
export const formatLatestMeasurements = (entries, unitSystem) => {
  const findLatest = (field) => entries.find((entry) => entry[field] !== null)?.[field] ?? null;
  return formatEntryMeasurements(
    { weight_kg: findLatest('weight_kg'), height_cm: findLatest('height_cm') },
    unitSystem,
  );
};

const formatPreviousDate = (previousDate, latestDate, today) => {
  if (countMonthsBetween(previousDate, latestDate) < 1) {
    return formatCompactDate(previousDate, today);
  }
  const isWithinYear =
    countMonthsBetween(getMonthStart(getMonthOf(previousDate)), today) < MONTHS_PER_YEAR;
  return isWithinYear ? formatMonthName(previousDate) : formatMonth(previousDate);
};

/** 'Up 1.1 kg since November'. entries are newest first, and all have the indicator's value. */
export const formatChange = ({ entries: [latest, previous], indicator, unitSystem, today }) => {
  if (!previous) {
    return `Measured on ${formatCompactDate(latest.measured_on, today)}`;
  }

  const change = latest[indicator.field] - previous[indicator.field];
  const parts = indicator.getParts(Math.abs(change), unitSystem);
  const since = `since ${formatPreviousDate(previous.measured_on, latest.measured_on, today)}`;
  if (parts[0].amount === 0) {
    return `No change ${since}`;
  }
  return `${change > 0 ? 'Up' : 'Down'} ${formatParts(parts)} ${since}`;
};

export const formatCorrectedAgeNote = (childName, correctionDays) => {
  const weeksEarly = formatCount(Math.round(correctionDays / DAYS_PER_WEEK), 'week');
  return (
    `${childName} arrived ${weeksEarly} early, so percentiles count from the due date ` +
    'until the second birthday.'
  );
};
