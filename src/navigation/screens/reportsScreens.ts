import type { ReportsScreenParams } from '../../screens/reports/screenParams';
import type { ScreenTable } from '../screenDefinition';

export const REPORTS_SCREENS: ScreenTable<keyof ReportsScreenParams> = {};
