import type { TrainingScreenParams } from '../../screens/training/screenParams';
import type { ScreenTable } from '../screenDefinition';

export const TRAINING_SCREENS: ScreenTable<keyof TrainingScreenParams> = {};
