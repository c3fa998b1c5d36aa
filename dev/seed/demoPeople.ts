import type { Role } from '../../src/services/generated/api';

export interface WorkPattern {
  teamName: string;
  startHour: number;
  /** 0 is Sunday. */
  daysOff: number[];
}

export interface DemoPerson {
  displayName: string;
  role: Role;
  jobTitle: string;
  pattern?: WorkPattern;
}

export const DEMO_TEAMS = [
  { name: 'Front office', siteName: 'Harbor Hotel', jobRole: 'Reception', managerName: 'Elin Berg' },
  { name: 'Housekeeping', siteName: 'Harbor Hotel', jobRole: 'Rooms', managerName: 'Elin Berg' },
  { name: 'Café', siteName: 'Pier Café', jobRole: 'Service', managerName: 'Elin Berg' },
  { name: 'Kitchen', siteName: 'Harbor Hotel', jobRole: 'Kitchen', managerName: 'Amara Obi' },
];

const SHIFT_WORKERS: [
  displayName: string,
  role: Role,
  jobTitle: string,
  teamName: string,
  startHour: number,
  daysOff: number[],
][] = [
  ['Elin Berg', 'manager', 'Duty manager', 'Front office', 9, [0, 6]],
  ['Maya Chen', 'employee', 'Receptionist', 'Front office', 7, [0, 4]],
  ['Lena Fox', 'employee', 'Receptionist', 'Front office', 14, [1, 2, 3]],
  ['Omar Said', 'employee', 'Porter', 'Front office', 22, [3, 4, 5, 6]],
  ['Jon Weber', 'employee', 'Night auditor', 'Front office', 22, [0, 1]],
  ['Carla Ruiz', 'employee', 'Supervisor', 'Housekeeping', 7, [0, 3]],
  ['Priya Nair', 'employee', 'Room attendant', 'Housekeeping', 8, [1, 2]],
  ['Zoë Müller', 'employee', 'Room attendant', 'Housekeeping', 14, [4, 5]],
  ['Dev Patel', 'employee', 'Barista', 'Café', 6, [1, 2, 6]],
  ['Inês Araújo', 'employee', 'Barista', 'Café', 12, [0, 4]],
  ['Amara Obi', 'manager', 'Head chef', 'Kitchen', 6, [0, 1]],
  ['Ivo Lang', 'employee', 'Cook', 'Kitchen', 14, [2]],
  ['Nina Roth', 'employee', 'Cook', 'Kitchen', 6, [4, 5]],
  ['Theodore Oyelaran-Whitfield', 'employee', 'Kitchen assistant', 'Kitchen', 14, [0, 1, 2, 3]],
  ['Marek Kowal', 'employee', 'Room attendant', 'Housekeeping', 21, [1, 2]],
  ['Yara Haddad', 'employee', 'Baker', 'Café', 0, [4, 5]],
];

export const DEMO_PEOPLE: DemoPerson[] = [
  { displayName: 'Alex Morgan', role: 'admin', jobTitle: 'General manager' },
  { displayName: 'Hana Sato', role: 'hr', jobTitle: 'HR officer' },
  { displayName: 'Felix Brandt', role: 'finance', jobTitle: 'Payroll clerk' },
  ...SHIFT_WORKERS.map(([displayName, role, jobTitle, teamName, startHour, daysOff]) => ({
    displayName,
    role,
    jobTitle,
    pattern: { teamName, startHour, daysOff },
  })),
];
