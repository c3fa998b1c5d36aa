import type { TicketStatusInput } from '../../src/services/generated/api';
import { buildDemoImage, type Shape } from './demoFiles';

export type DemoActivity = { username: string } & (
  { body: string } | (TicketStatusInput & { buildProof?: () => Blob })
);

export interface DemoTicket {
  title: string;
  category: string;
  description: string;
  creatorUsername: string;
  assigneeUsername?: string;
  ageHours: number;
  dueInDays?: number;
  buildAttachment?: () => Blob;
  activities?: DemoActivity[];
}

/** Two shelves with `stackHeight` towels in each stack. */
export function buildShelfImage(stackHeight: number): Blob {
  const stackColors = ['#ffffff', '#bcd7ee', '#ffffff', '#f3d9b1'];
  const buildShelf = (top: number): Shape[] => [
    [70, top, 820, 22, 4, '#a9784a'],
    ...stackColors.flatMap((color, column) =>
      Array.from({ length: stackHeight }, (_, row): Shape => [
        108 + column * 192,
        top - 44 * (row + 1),
        168,
        42,
        20,
        color,
      ]),
    ),
  ];
  return buildDemoImage('#e4ddd2', [
    [48, 20, 864, 560, 12, '#a9784a'],
    [70, 42, 820, 516, 4, '#6f5038'],
    ...buildShelf(280),
    ...buildShelf(540),
  ]);
}

/** Oldest first. */
export const DEMO_TICKETS: DemoTicket[] = [
  {
    title: 'Walk-in fridge door does not seal',
    category: 'Maintenance',
    description: 'The lower corner of the gasket is torn. It read 7 °C this morning.',
    creatorUsername: 'nina.roth',
    assigneeUsername: 'amara.obi',
    ageHours: 200,
    activities: [
      { username: 'amara.obi', status: 'done', proofNote: 'New gasket fitted. It holds 3 °C again.' },
      { username: 'nina.roth', status: 'closed' },
    ],
  },
  {
    title: 'New name badge',
    category: 'Supplies',
    description: 'The pin of mine has broken off.',
    creatorUsername: 'maya.chen',
    assigneeUsername: 'elin.berg',
    ageHours: 150,
    activities: [
      { username: 'elin.berg', status: 'done', proofNote: 'It is in your locker.' },
      { username: 'maya.chen', status: 'closed', comment: 'Found it, thank you!' },
    ],
  },
  {
    title: 'Emergency light is out on the back stairs',
    category: 'Safety',
    description: 'Between the second and third floor. Spare lamps are in the basement store.',
    creatorUsername: 'elin.berg',
    assigneeUsername: 'omar.said',
    ageHours: 76,
    dueInDays: -1,
    activities: [{ username: 'omar.said', body: 'The lamp is fine, it is the battery. I have ordered one.' }],
  },
  {
    title: 'Send the overtime figures to the payroll office',
    category: 'Other',
    description: 'They need last month’s totals for the kitchen, split into daily and weekly overtime.',
    creatorUsername: 'alex.morgan',
    assigneeUsername: 'felix.brandt',
    ageHours: 50,
    dueInDays: 4,
    activities: [{ username: 'felix.brandt', status: 'in_progress' }],
  },
  {
    title: 'Order uniforms for the new starters',
    category: 'Supplies',
    description: 'One porter’s jacket in size L, and two sets of kitchen whites in size S.',
    creatorUsername: 'alex.morgan',
    assigneeUsername: 'hana.sato',
    ageHours: 46,
    dueInDays: 2,
  },
  {
    title: 'Restock the linen cupboard on floor 3',
    category: 'Supplies',
    description: 'A group of 24 arrives tomorrow, and this is all that is left.',
    creatorUsername: 'elin.berg',
    assigneeUsername: 'priya.nair',
    ageHours: 27,
    dueInDays: 0,
    buildAttachment: () => buildShelfImage(1),
    activities: [
      { username: 'priya.nair', status: 'in_progress' },
      {
        username: 'priya.nair',
        status: 'done',
        proofNote: 'Both shelves are full again.',
        buildProof: () => buildShelfImage(4),
      },
    ],
  },
  {
    title: 'Card terminal drops its connection',
    category: 'IT',
    description: 'The one at desk 1, about twice an hour. Restarting it helps for a while.',
    creatorUsername: 'maya.chen',
    assigneeUsername: 'elin.berg',
    ageHours: 25,
    dueInDays: 3,
    activities: [
      { username: 'elin.berg', body: 'The provider is sending a replacement. Use desk 2 until then.' },
    ],
  },
  {
    title: 'Deep-clean the extractor hoods',
    category: 'Cleaning',
    description: 'Filters too, before the hygiene inspection.',
    creatorUsername: 'amara.obi',
    assigneeUsername: 'theodore.oyelaran-whitfield',
    ageHours: 22,
    dueInDays: 5,
  },
  {
    title: 'Coffee grinder is jamming',
    category: 'Maintenance',
    description: 'It stops on the fine setting. We are using the decaf grinder for now.',
    creatorUsername: 'dev.patel',
    ageHours: 5,
  },
  {
    title: 'Replace key card printer ribbon',
    category: 'Maintenance',
    description: 'Cards at desk 2 come out blank. Spare ribbons are in the back office.',
    creatorUsername: 'elin.berg',
    assigneeUsername: 'maya.chen',
    ageHours: 2,
    dueInDays: 0,
    activities: [
      { username: 'maya.chen', status: 'in_progress' },
      { username: 'elin.berg', body: 'Please print a test card too.' },
      { username: 'maya.chen', body: 'Will do, right after the check-outs.' },
    ],
  },
];
