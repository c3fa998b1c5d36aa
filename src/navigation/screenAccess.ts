import type { HomeTile } from '../screens/home/HomeTiles';
import type { ScreenName } from '../screens/routes';
import type { Profile, Role } from '../services/generated/api';
import { SCREENS } from './screenTable';

type UserAccess = Pick<Profile, 'roles' | 'permissions'>;

/** With several roles, the last matching row applies. */
const MIDDLE_TABS: [Role, ScreenName[]][] = [
  ['employee', ['Roster', 'Clock', 'Tickets']],
  ['manager', ['Schedule', 'Clock', 'Monitor']],
  ['hr', ['People', 'Onboarding', 'Tickets']],
  ['finance', ['Reports', 'Monitor', 'Tickets']],
  ['admin', ['Admin', 'Monitor', 'Reports']],
];

export function listPermittedScreens(user: UserAccess): ScreenName[] {
  const names = Object.keys(SCREENS) as ScreenName[];
  return names.filter(
    (name) => SCREENS[name].permissions?.some((key) => user.permissions.includes(key)) ?? true,
  );
}

export function listTabs(user: UserAccess): ScreenName[] {
  const permittedScreens = listPermittedScreens(user);
  const middleTabs = MIDDLE_TABS.findLast(([role]) => user.roles.includes(role))?.[1] ?? [];
  return ['Home', ...middleTabs.filter((name) => permittedScreens.includes(name)), 'Profile'];
}

export function listHomeTiles(user: UserAccess): HomeTile[] {
  const tabs = listTabs(user);
  return listPermittedScreens(user).flatMap((name) => {
    const { entry, tileRole } = SCREENS[name];
    const hasRole = !tileRole || user.roles.includes(tileRole);
    return entry && hasRole && !tabs.includes(name) ? [{ name, ...entry }] : [];
  });
}
