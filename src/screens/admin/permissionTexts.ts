import type { PermissionKey } from '../../services/generated/api';

export const PERMISSION_TEXTS: Record<PermissionKey, { group: string; label: string; detail?: string }> = {
  'attendance.record': {
    group: 'Shifts and hours',
    label: 'Check in and out',
    detail: 'With their own roster and hours',
  },
  'attendance.view': { group: 'Shifts and hours', label: 'See who is working' },
  'attendance.correct': { group: 'Shifts and hours', label: 'Correct and approve hours' },
  'schedule.edit': { group: 'Shifts and hours', label: 'Plan and publish shifts' },
  'report.view': { group: 'Payroll', label: 'Read and export reports' },
  'period.lock': { group: 'Payroll', label: 'Lock a period', detail: 'For the whole organization' },
  'period.unlock': { group: 'Payroll', label: 'Unlock a period', detail: 'For the whole organization' },
  'hr.view': { group: 'People', label: 'Read HR records', detail: 'Including documents and HR notes' },
  'hr.edit': { group: 'People', label: 'Edit HR records', detail: 'Needs “Read HR records” too' },
  'onboarding.manage': { group: 'People', label: 'Run onboarding' },
  'training.manage': { group: 'People', label: 'Write and assign courses' },
  'account.manage': { group: 'People', label: 'Manage accounts and teams' },
  'ticket.create': { group: 'Tickets', label: 'Raise tickets' },
  'ticket.assign': { group: 'Tickets', label: 'See and assign others’ tickets' },
  'organization.manage': {
    group: 'Administration',
    label: 'Change organization settings',
    detail: 'Sites, time zone and overtime',
  },
  'checkpoint.manage': {
    group: 'Administration',
    label: 'Manage QR codes and NFC tags',
    detail: 'Can print any code',
  },
  'permission.manage': {
    group: 'Administration',
    label: 'Change permissions',
    detail: 'Can give anyone any access',
  },
  'audit.view': { group: 'Administration', label: 'Read the audit log' },
};
