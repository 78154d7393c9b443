import { t } from '../i18n';
import type { en } from '../i18n/en';

export type SkipReason = keyof typeof en.logbookImport.skipReasons;
export type FlagReason = keyof typeof en.logbookImport.flagReasons;

/** Why a row was left out, or what to check on a flight that was kept. */
export type RowIssue = { lineNumber: number; heading: string; value: string } & (
  { isSkipped: true; reason: SkipReason } | { isSkipped: false; reason: FlagReason }
);

const MAX_QUOTED_LENGTH = 40;

export function describeRowIssue(issue: RowIssue): string {
  const { heading, value } = issue;
  const values = {
    heading,
    value: value.length > MAX_QUOTED_LENGTH ? `${value.slice(0, MAX_QUOTED_LENGTH)}…` : value,
  };
  return issue.isSkipped
    ? t(`logbookImport.skipReasons.${issue.reason}`, values)
    : t(`logbookImport.flagReasons.${issue.reason}`, values);
}
