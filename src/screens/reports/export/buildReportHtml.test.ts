import { FAKE_FIGURES, FAKE_REPORT_EMPLOYEE } from '../../../../dev/fake-api/reportFixtures';
import { buildReportHtml } from './buildReportHtml';

function buildHtml({ rowCount = 1, text = 'Kitchen' }) {
  const employee = { ...FAKE_REPORT_EMPLOYEE, displayName: text, employeeNumber: text };
  const rows = Array.from({ length: rowCount }, () => ({ employee, date: null, figures: FAKE_FIGURES }));
  return buildReportHtml(
    { rows, totals: FAKE_FIGURES, lockedDates: [] },
    { type: 'hours', period: { from: '2026-06-01', to: '2026-06-30' }, team: { id: 'team-1', name: text } },
    { organizationName: text, authorName: text, exportTime: '1 Jul 2026, 09:00' },
  );
}

it('repeats the column titles on every page', () => {
  const html = buildHtml({ rowCount: 70 });
  expect(html).toContain('Page 3 of 3');
  expect(html.match(/<th>Worked<\/th>/g)).toHaveLength(3);
});

it('puts fewer rows on a page when the names wrap', () => {
  const text = 'María de los Ángeles Fernández de Córdoba';
  expect(buildHtml({ rowCount: 30, text })).toContain('Page 2 of 2');
});

it('writes the totals once', () => {
  expect(buildHtml({ rowCount: 70 }).match(/<td>Total<\/td>/g)).toHaveLength(1);
});

it('marks unresolved rows', () => {
  expect(buildHtml({})).toContain('<tbody><tr class="unresolved">');
});

it('escapes user text', () => {
  const html = buildHtml({ text: '<b>R&D</b>' });
  expect(html).toContain('&lt;b&gt;R&amp;D&lt;/b&gt;');
  expect(html).not.toContain('<b>');
});
