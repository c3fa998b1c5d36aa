import type { HrRecord } from '../../src/services/generated/api';
import { buildProfile } from './fixtures';

/** The signed-in user's own record. */
export function buildHrRecord(overrides: Partial<HrRecord> = {}): HrRecord {
  const { id: userId, displayName, username, email, roles, teamIds, teamNames } = buildProfile();
  return {
    userId,
    displayName,
    username,
    email,
    roles,
    teamIds,
    teamNames,
    version: 1,
    status: 'employed',
    isIncomplete: false,
    canViewAll: false,
    canEditAll: false,
    employeeNumber: 'H-0142',
    legalName: null,
    dateOfBirth: null,
    phone: '040 111',
    personalEmail: null,
    address: 'Dock 1',
    emergencyContacts: [{ name: 'Lin Chen', relationship: 'Mother', phone: '+49 (0)40 456' }],
    startDate: '2025-03-03',
    probationEndDate: null,
    contractEndDate: null,
    lastWorkingDate: null,
    terminationReason: null,
    notes: null,
    mainSiteId: null,
    mainSite: null,
    managerNames: [],
    jobTitleId: null,
    jobTitle: null,
    departmentId: null,
    department: null,
    employmentType: null,
    contractHoursWeek: null,
    terms: [],
    ...overrides,
  };
}
