import type { CourseModuleInput, CourseStatus, Role } from '../../src/services/generated/api';
import { buildDemoPdf } from './demoFiles';
import { readDemoMedia } from './demoMedia';

type DemoModule = CourseModuleInput & { file?: Blob };

export interface DemoCourse {
  title: string;
  description: string;
  status: CourseStatus;
  roles: Role[];
  jobTitles?: string[];
  daysToComplete: number;
  ageDays: number;
  isOnboardingStep?: boolean;
  modules: DemoModule[];
  /** The completed module count per username. Every other learner has finished the course. */
  partialProgress?: Record<string, number>;
}

function buildDocument(title: string, lines: string[]): DemoModule {
  return { kind: 'doc', title, file: buildDemoPdf(title, lines) };
}

function buildQuiz(...rows: [text: string, correctOptionIndex: number, ...options: string[]][]): DemoModule {
  const questions = rows.map(([text, correctOptionIndex, ...options]) => ({
    text,
    correctOptionIndex,
    options,
  }));
  return { kind: 'quiz', title: 'Check your knowledge', passMark: 75, questions };
}

export const DEMO_COURSES: DemoCourse[] = [
  {
    title: 'Fire safety',
    description:
      'How to prevent a fire, what to do when the alarm sounds, and how to get our guests out safely.',
    status: 'published',
    roles: ['employee', 'manager'],
    daysToComplete: 21,
    ageDays: 9,
    isOnboardingStep: true,
    modules: [
      { kind: 'video', title: 'Spotting fire risks', file: readDemoMedia('fire-risks.mp4') },
      buildDocument('Evacuation plan', [
        '1. Raise the alarm and call the fire brigade.',
        '2. Guide guests to the nearest stairs. Never use a lift.',
        '3. Meet at the harbor car park and report to the duty manager.',
      ]),
      { kind: 'video', title: 'Using an extinguisher', file: readDemoMedia('extinguisher.mp4') },
      { kind: 'video', title: 'Know the alarm', file: readDemoMedia('alarm.m4a') },
      buildQuiz(
        [
          'You find a fire in a store room. What do you do first?',
          1,
          'Look for a manager',
          'Raise the alarm',
          'Open a window',
        ],
        [
          'Where do you aim an extinguisher?',
          2,
          'At the smoke',
          'At the top of the flames',
          'At the base of the fire',
        ],
        [
          'Where do we meet after leaving the building?',
          0,
          'The harbor car park',
          'The lobby',
          'The staff entrance',
        ],
        ['May guests use the lift during an alarm?', 1, 'Yes, if it is nearby', 'No, never'],
      ),
    ],
    partialProgress: { 'maya.chen': 2, 'elin.berg': 4, 'omar.said': 0, 'ivo.lang': 1, 'ines.araujo': 3 },
  },
  {
    title: 'Food hygiene',
    description: 'The habits that keep our kitchen and café safe.',
    status: 'published',
    roles: [],
    jobTitles: ['Head chef', 'Cook', 'Kitchen assistant', 'Barista'],
    daysToComplete: 14,
    ageDays: 18,
    modules: [
      { kind: 'video', title: 'Washing your hands', file: readDemoMedia('hand-washing.mp4') },
      buildDocument('Storing food', [
        'Keep fridges at 5 °C or colder.',
        'Store raw meat below everything else.',
        'Label and date every container.',
      ]),
      buildQuiz(
        ['How long do you wash your hands for?', 1, '5 seconds', '20 seconds'],
        [
          'Where does raw meat go in the fridge?',
          0,
          'On the bottom shelf',
          'On the top shelf',
          'In the door',
        ],
      ),
    ],
    partialProgress: { 'ivo.lang': 1, 'theodore.oyelaran-whitfield': 0 },
  },
  {
    title: 'Guest privacy',
    description: 'What we may say about a guest, and to whom.',
    status: 'published',
    roles: ['manager'],
    jobTitles: ['Receptionist', 'Night auditor'],
    daysToComplete: 30,
    ageDays: 4,
    modules: [
      buildDocument('Privacy at the desk', [
        'Never say a room number aloud.',
        'Never confirm to a caller that someone is staying here.',
        'Lock your screen when you step away.',
      ]),
      buildQuiz([
        'A caller asks whether a guest has arrived. What do you do?',
        1,
        'Check and tell them',
        'Offer to take a message',
      ]),
    ],
    partialProgress: { 'maya.chen': 0, 'jon.weber': 1, 'amara.obi': 0 },
  },
  {
    title: 'Welcome to Harbor',
    description: 'Who we are and how we look after our guests.',
    status: 'published',
    roles: ['employee', 'manager', 'hr', 'finance', 'admin'],
    daysToComplete: 60,
    ageDays: 40,
    modules: [
      buildDocument('How we work', [
        'Greet every guest first.',
        'If you hear of a problem, it is yours until it is handed over.',
        'Ask when you are not sure.',
      ]),
    ],
  },
  {
    title: 'Lifting and carrying',
    description: 'Protect your back when moving luggage, linen and deliveries.',
    status: 'draft',
    roles: [],
    jobTitles: ['Porter', 'Room attendant'],
    daysToComplete: 14,
    ageDays: 1,
    modules: [
      buildDocument('Lifting safely', [
        'Bend your knees, not your back.',
        'Hold the load close.',
        'Use a trolley for anything over 20 kg.',
      ]),
    ],
  },
];
