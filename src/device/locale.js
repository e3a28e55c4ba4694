import { getCalendars, getLocales } from 'expo-localization';

export const locale = {
  /** Returns an IANA name such as 'Europe/London', or null. */
  getTimeZone: () => getCalendars()[0].timeZone,

  /** Returns an ISO 3166 code such as 'GB', or null. */
  getRegionCode: () => getLocales()[0].regionCode,
};
