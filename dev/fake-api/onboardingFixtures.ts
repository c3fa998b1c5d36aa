import type { OnboardingRun, OnboardingRunStep, OnboardingTemplate } from '../../src/services/generated/api';
import { buildProfile } from './fixtures';

export function buildRunStep(overrides: Partial<OnboardingRunStep> = {}): OnboardingRunStep {
  return {
    order: 1,
    kind: 'task',
    title: 'Collect uniform',
    instructions: null,
    owner: 'self',
    dueDayOffset: 0,
    isRequiredBeforeFirstShift: false,
    profileSection: null,
    documentTypeId: null,
    courseId: null,
    contentText: null,
    fileKey: null,
    file: null,
    contentVersion: null,
    status: 'pending',
    dueDate: '2099-01-05',
    waitingFor: 'self',
    done: false,
    doneAt: null,
    doneByName: null,
    reason: null,
    signedName: null,
    ...overrides,
  };
}

export function buildOnboardingTemplate(overrides: Partial<OnboardingTemplate> = {}): OnboardingTemplate {
  return {
    id: '5d1f3c52-7a0e-4b8c-9f41-2c6e8a0b1d01',
    name: 'New starter',
    version: 1,
    steps: [buildRunStep()],
    departmentIds: [],
    jobTitleIds: [],
    isFallback: false,
    isArchived: false,
    ...overrides,
  };
}

/** The signed-in user's own run. */
export function buildOnboardingRun(overrides: Partial<OnboardingRun> = {}): OnboardingRun {
  const { id: userId, displayName } = buildProfile();
  const { id: templateId, name: templateName } = buildOnboardingTemplate();
  return {
    id: '5d1f3c52-7a0e-4b8c-9f41-2c6e8a0b1d02',
    userId,
    displayName,
    jobTitle: null,
    templateId,
    templateName,
    status: 'open',
    startDate: '2099-01-05',
    closedAt: null,
    doneCount: 0,
    overdueCount: 0,
    isReady: true,
    nextStep: null,
    stepStates: [buildRunStep()],
    canManage: false,
    events: [],
    ...overrides,
  };
}
