import { HireScreen } from '../../screens/hr/HireScreen';
import { PeopleImportScreen } from '../../screens/hr/import/PeopleImportScreen';
import { LookupEntriesScreen } from '../../screens/hr/LookupEntriesScreen';
import { PeopleScreen } from '../../screens/hr/people/PeopleScreen';
import { HrRecordScreen } from '../../screens/hr/record/HrRecordScreen';
import { RehireScreen } from '../../screens/hr/RehireScreen';
import type { HrScreenParams } from '../../screens/hr/screenParams';
import { TeamContactsScreen } from '../../screens/hr/TeamContactsScreen';
import type { ScreenTable } from '../screenDefinition';

export const HR_SCREENS: ScreenTable<keyof HrScreenParams> = {
  People: {
    component: PeopleScreen,
    permissions: ['hr.view'],
    entry: { label: 'People', icon: 'people-outline', selectedIcon: 'people', tone: 'indigo' },
  },
  HrRecord: {
    component: HrRecordScreen,
    entry: { label: 'My record', icon: 'id-card-outline', tone: 'sky' },
  },
  Hire: { component: HireScreen, permissions: ['hr.edit'] },
  Rehire: { component: RehireScreen, permissions: ['hr.edit'] },
  PeopleImport: { component: PeopleImportScreen, permissions: ['hr.edit'] },
  LookupEntries: { component: LookupEntriesScreen, permissions: ['hr.edit'] },
  TeamContacts: {
    component: TeamContactsScreen,
    tileRole: 'manager',
    permissions: ['schedule.edit', 'attendance.correct'],
    entry: { label: 'Team contacts', icon: 'call-outline', tone: 'green' },
  },
};
