import { sortBy } from 'es-toolkit/array/sortBy';
import { escape } from 'es-toolkit/string/escape';
import type { OnboardingRun, OnboardingRunStep, OnboardingStepStatus } from '../../../services/generated/api';
import { formatFullDate, type Instant } from '../../../utils/dates';
import { describeFile } from '../../../utils/files';
import { joinDetails } from '../../../utils/text';
import { buildDocumentHtml, buildTableHtml } from '../../common/printedDocument';
import { formatProgress, listRunPills } from '../runDisplay';
import { OWNER_LABELS, STEP_KIND_DISPLAYS } from '../stepDisplay';
import { describeRunEvent } from './eventDisplay';

type TimestampFormat = (instant: Instant) => string;

const STATUS_LABELS: Record<OnboardingStepStatus, string> = {
  pending: 'Not done',
  pending_review: 'In review',
  rejected: 'Returned',
  done: 'Done',
  waived: 'Waived',
};

function buildAcceptanceHtml(step: OnboardingRunStep, formatTimestamp: TimestampFormat): string {
  if (!step.signedName || !step.doneAt) return '';
  const table = buildTableHtml(
    ['Signed as', 'Accepted on', 'Version', 'Attachment'],
    [
      [
        step.signedName,
        formatTimestamp(step.doneAt),
        String(step.contentVersion),
        step.file ? describeFile(step.file) : 'None',
      ],
    ],
  );
  return `<h2>Acceptance: ${escape(step.title)}</h2>${table}<p>${escape(step.contentText ?? '')}</p>`;
}

export function buildRunRecordHtml(
  run: OnboardingRun,
  organizationName: string,
  formatTimestamp: TimestampFormat,
): string {
  const status = joinDetails(...listRunPills(run).map((pill) => pill.label));
  const summaryTable = buildTableHtml(
    ['Template', 'First day', 'Steps done', 'Closed'],
    [
      [
        run.templateName,
        formatFullDate(run.startDate),
        formatProgress(run),
        run.closedAt ? formatTimestamp(run.closedAt) : 'Not yet',
      ],
    ],
  );
  const stepTable = buildTableHtml(
    ['Step', 'Due', 'Status', 'By'],
    run.stepStates.map((step) => [
      {
        text: step.title,
        detail: joinDetails(STEP_KIND_DISPLAYS[step.kind].label, OWNER_LABELS[step.owner]),
      },
      {
        text: formatFullDate(step.dueDate),
        detail: step.isRequiredBeforeFirstShift ? 'Before first shift' : null,
      },
      { text: STATUS_LABELS[step.status], detail: step.reason },
      { text: step.doneByName ?? '–', detail: step.doneAt && formatTimestamp(step.doneAt) },
    ]),
  );
  const acceptances = run.stepStates.map((step) => buildAcceptanceHtml(step, formatTimestamp)).join('');
  const historyTable = buildTableHtml(
    ['When', 'What', 'By'],
    sortBy(run.events, ['id']).map((event) => [
      formatTimestamp(event.createdAt),
      { text: describeRunEvent(event), detail: event.note },
      event.actorName ?? 'Automatically',
    ]),
  );
  return buildDocumentHtml(
    {
      title: 'Onboarding record',
      subtitle: joinDetails(run.displayName, run.jobTitle, organizationName),
      status,
      footnote: `Exported from Shiftmark on ${formatTimestamp(Date.now())}.`,
    },
    [`${summaryTable}<h2>Steps</h2>${stepTable}${acceptances}<h2>History</h2>${historyTable}`],
  );
}
