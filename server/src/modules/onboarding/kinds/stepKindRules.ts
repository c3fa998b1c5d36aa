import type { UserContext } from '../../../context.js';
import type { RunStep, StepDefinition, StepOwner } from '../../../db/schema/onboarding.js';
import type { StepSettings, StepUpdate } from '../stepSchemas.js';

/** An omitted field is cleared. */
export type StepProgress = Pick<RunStep, 'status'> &
  Partial<Pick<RunStep, 'doneAt' | 'doneById' | 'reason' | 'signedName'>>;

/** Everything that differs between step kinds. */
export interface StepKindRules {
  owners: StepOwner[];
  /** The settings that the kind stores. A step needs at least one of them. */
  settingKeys: (keyof StepSettings)[];
  /** Whether the owner may set `done` back to false. Otherwise only HR reopens the step. */
  isReversible?: boolean;
  /** For work that cannot be done again. Not even HR reopens such a step once it is done. */
  isFinal?: boolean;
  /** Checks the records that the settings refer to. `fieldPrefix` is the step's path in the request. */
  validateSettings?: (context: UserContext, step: StepDefinition, fieldPrefix: string) => Promise<void>;
  /** Does the step's work when its owner sets `done`, and throws unless its condition then holds. */
  applyUpdate?: (context: UserContext, step: RunStep, update: StepUpdate) => Promise<Partial<StepProgress>>;
  /** For a kind that follows another record and is never set directly. That record's module calls `syncDerivedSteps`. */
  deriveProgress?: (context: UserContext, step: RunStep, userId: string) => Promise<StepProgress>;
}
