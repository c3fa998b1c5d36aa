import { buildCodeSheetHtml } from './buildCodeSheetHtml';

const ORGANIZATION = { name: 'Harbor', code: 'harbor' };
const CODE = { displayName: 'Ben Novak', username: 'ben.novak', email: null, code: '12345678' };

it('escapes a name', () => {
  expect(buildCodeSheetHtml([{ ...CODE, displayName: '<b>Ben</b>' }], ORGANIZATION, '')).toContain(
    '&lt;b&gt;Ben&lt;/b&gt;',
  );
});

it('shows the e-mail address of an account without a username', () => {
  expect(
    buildCodeSheetHtml([{ ...CODE, username: null, email: 'ben@example.com' }], ORGANIZATION, ''),
  ).toContain('<dt>E-mail</dt><dd>ben@example.com</dd>');
});
