import { sumBy } from 'es-toolkit';
import type { HrRecordInput } from '../../src/services/generated/api';
import { addDaysToDate, type LocalDate } from '../../src/utils/dates';
import { buildUsername } from './demoOrganization';

const PROBATION_DAYS = 180;
const STREETS = ['Hafenstraße', 'Deichstraße', 'Lange Reihe', 'Marktstraße', 'Elbchaussee'];
const RELATIVES = [
  ['Lin', 'Mother'],
  ['Jonas', 'Partner'],
  ['Sara', 'Sister'],
  ['David', 'Father'],
] as const;

/** Days from today, by username. Everyone else started over a year ago on an open-ended contract. */
const DATE_OFFSETS: Partial<Record<string, { start: number; contractEnd?: number }>> = {
  'dev.patel': { start: -168 },
  'ines.araujo': { start: -95 },
  'lena.fox': { start: -344, contractEnd: 21 },
  'omar.said': { start: -230, contractEnd: 135 },
};

export function buildEmploymentDates(startDate: LocalDate) {
  return { startDate, probationEndDate: addDaysToDate(startDate, PROBATION_DAYS) };
}

/** Invented details that depend only on `displayName` and `today`. */
export function buildDemoRecord(displayName: string, today: LocalDate) {
  const username = buildUsername(displayName);
  const checksum = sumBy([...username], (character) => character.charCodeAt(0) ** 2);
  const { start, contractEnd } = DATE_OFFSETS[username] ?? { start: -500 - (checksum % 1500) };
  const [relativeName, relationship] = RELATIVES[checksum % RELATIVES.length] ?? RELATIVES[0];
  const buildPhone = (offset: number) => `+49 40 66969 ${100 + ((checksum + offset) % 900)}`;
  return {
    ...buildEmploymentDates(addDaysToDate(today, start)),
    contractEndDate: contractEnd ? addDaysToDate(today, contractEnd) : null,
    legalName: displayName,
    dateOfBirth: addDaysToDate('1974-01-01', checksum % 9500),
    phone: buildPhone(0),
    personalEmail: `${username}@mail.example`,
    address: `${STREETS[checksum % STREETS.length]} ${1 + (checksum % 80)}\n20359 Hamburg`,
    emergencyContacts: [
      { name: `${relativeName} ${displayName.split(' ').at(-1)}`, relationship, phone: buildPhone(317) },
    ],
  } satisfies Partial<HrRecordInput>;
}
