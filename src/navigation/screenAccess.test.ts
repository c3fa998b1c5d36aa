import { listHomeTiles, listPermittedScreens, listTabs } from './screenAccess';

const employeeAdmin = {
  roles: ['employee', 'admin'],
  permissions: ['attendance.record', 'organization.manage'],
};

it('omits a screen whose permission is missing', () => {
  expect(listPermittedScreens({ roles: ['employee'], permissions: ['attendance.record'] })).not.toContain(
    'Accounts',
  );
});

it('uses the tabs of the highest role', () => {
  expect(listTabs(employeeAdmin)).toEqual(['Home', 'Admin', 'Profile']);
});

it('lists a permitted screen that is not a tab as a tile', () => {
  expect(listHomeTiles(employeeAdmin).map((tile) => tile.name)).toContain('Clock');
});

it("omits a role's tab when its permission is removed", () => {
  expect(listTabs({ roles: ['employee'], permissions: [] })).not.toContain('Clock');
});
