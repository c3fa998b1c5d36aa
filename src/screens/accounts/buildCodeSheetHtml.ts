import { chunk } from 'es-toolkit/array/chunk';
import { escape } from 'es-toolkit/string/escape';
import type { InvitationCode, Organization } from '../../services/generated/api';
import { CODE_SHEET_CSS } from '../../theme/codeSheetStyles';
import { formatSignInCode } from './formatSignInCode';

const SLIPS_PER_ROW = 2;

/** One slip per person, to be cut apart. */
export function buildCodeSheetHtml(
  codes: InvitationCode[],
  organization: Pick<Organization, 'name' | 'code'>,
  expiryText: string,
): string {
  const slips = codes.map(
    ({ displayName, username, email, code }) => `<td>
      <h2>${escape(displayName)}</h2>
      <p>To join ${escape(organization.name)}, open Shiftmark and choose “Use a one-time code”.</p>
      <dl>
        <dt>Organization code</dt><dd>${escape(organization.code)}</dd>
        <dt>${username ? 'Username' : 'E-mail'}</dt><dd>${escape(username ?? email ?? '')}</dd>
        <dt>One-time code</dt><dd>${formatSignInCode(code)}</dd>
      </dl>
      <p>Works once, until ${expiryText}.</p>
    </td>`,
  );
  const rows = chunk(slips, SLIPS_PER_ROW).map((rowSlips) => `<tr>${rowSlips.join('')}</tr>`);
  return `<!doctype html>
<html lang="en">
  <head><meta charset="utf-8"><title>Sign-in codes</title><style>${CODE_SHEET_CSS}</style></head>
  <body><table>${rows.join('')}</table></body>
</html>`;
}
