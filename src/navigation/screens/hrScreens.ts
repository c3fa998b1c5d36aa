import type { HrScreenParams } from '../../screens/hr/screenParams';
import type { ScreenTable } from '../screenDefinition';

export const HR_SCREENS: ScreenTable<keyof HrScreenParams> = {};
