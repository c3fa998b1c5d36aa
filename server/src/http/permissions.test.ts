import { expect, it } from 'vitest';
import { resolvePermissions } from './permissions.js';

it.each([
  ['manager', 'teams'],
  ['finance', 'organization'],
  ['admin', 'organization'],
])('gives role %s the scope %s', (role, expectedScope) => {
  expect(resolvePermissions([role], []).get('report.view')).toBe(expectedScope);
});

it('does not widen a permission through a privileged role that lacks it', () => {
  expect(resolvePermissions(['manager', 'hr'], []).get('attendance.correct')).toBe('teams');
});

it('applies an override to its own role only', () => {
  const overrides = [{ role: 'finance', key: 'audit.view', allowed: true }];
  expect(resolvePermissions(['employee'], overrides).has('audit.view')).toBe(false);
});
