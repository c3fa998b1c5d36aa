import type { IconName } from '../../components/Icon';
import type {
  CourseModule,
  CourseProgress,
  CourseProgressStatus,
  CourseStatus,
} from '../../services/generated/api';
import type { Tone } from '../../theme/colors';
import { describeDueDate, type LocalDate } from '../../utils/dates';
import { formatCount } from '../../utils/text';

export const COURSE_STATUSES: Record<CourseStatus, { label: string; icon: IconName; tone: Tone }> = {
  published: { label: 'Published', icon: 'school-outline', tone: 'sky' },
  draft: { label: 'Draft', icon: 'create-outline', tone: 'amber' },
  archived: { label: 'Archived', icon: 'archive-outline', tone: 'neutral' },
};

export const PROGRESS_ICONS: Record<CourseProgressStatus, { icon: IconName; tone: Tone }> = {
  pending: { icon: 'school-outline', tone: 'sky' },
  overdue: { icon: 'school-outline', tone: 'red' },
  completed: { icon: 'ribbon-outline', tone: 'green' },
};

export const MODULE_FORMATS = {
  video: { label: 'Video', icon: 'play', tone: 'indigo' },
  audio: { label: 'Audio', icon: 'headset-outline', tone: 'pink' },
  doc: { label: 'Document', icon: 'document-text-outline', tone: 'sky' },
  quiz: { label: 'Quiz', icon: 'help-circle-outline', tone: 'amber' },
} as const;

type ModuleContent = Pick<CourseModule, 'kind'> & { media: { mime: string } | null };

export function isAudio({ mime }: { mime: string }): boolean {
  return mime.startsWith('audio/');
}

export function getModuleFormat({ kind, media }: ModuleContent) {
  return MODULE_FORMATS[media && isAudio(media) ? 'audio' : kind];
}

/** "Video" or "Quiz · 5 questions". */
export function describeModule(module: ModuleContent, questionCount = 0): string {
  const { label } = getModuleFormat(module);
  return module.kind === 'quiz' ? `${label} · ${formatCount(questionCount, 'question')}` : label;
}

export function describeModuleProgress({ completedModuleCount, moduleCount }: CourseProgress): string {
  return `${completedModuleCount} of ${formatCount(moduleCount, 'module')}`;
}

/** For an unfinished course. */
export function describeCourseDueDate({ dueDate }: CourseProgress, today: LocalDate): string {
  return dueDate ? describeDueDate(dueDate, today) : 'No due date';
}
