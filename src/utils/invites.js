import { formatDayAndMonth, getDateOfTimestamp } from './dates';

const LINK_PATTERN = /\/invite\/([0-9a-z]{4}-?[0-9a-z]{4})/i;
const LABELLED_CODE_PATTERN = /\bcode:?\s+([0-9a-z]{4}-?[0-9a-z]{4})\b/i;
const SEPARATOR_PATTERN = /[\s.\u2010-\u2015-]/g;

/** Eight characters of Crockford's base 32 alphabet. */
export const INVITE_CODE_PATTERN = /^[0-9A-HJKMNP-TV-Z]{8}$/;

/** Returns the code in `text`, which is a typed code, a link, or all or part of a share message. */
export const normalizeInviteCode = (text) =>
  (LINK_PATTERN.exec(text)?.[1] ?? LABELLED_CODE_PATTERN.exec(text)?.[1] ?? text)
    .replace(SEPARATOR_PATTERN, '')
    .toUpperCase()
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');

/** 'K7M2-9QXD' */
export const formatInviteCode = (code) => `${code.slice(0, 4)}-${code.slice(4)}`;

export const formatInviteExpiry = (invite) =>
  formatDayAndMonth(getDateOfTimestamp(invite.expires_at));

export const buildInviteShareContent = (invite, child) => ({
  title: `${child.name}’s album on Dandle`,
  message: [
    `Join ${child.name}’s private album on Dandle: ${invite.url}`,
    `Or enter the code ${formatInviteCode(invite.code)} in the app.`,
    `It works once, until ${formatInviteExpiry(invite)}.`,
  ].join('\n'),
});
