import type { HrRecord, PeopleStatusFilter, SignInCode } from '../../services/generated/api';
import type { LookupKind } from '../../services/lookups';

export type HrScreenParams = {
  People: { status: PeopleStatusFilter } | undefined;
  /** Without parameters, the current user's record. `signInCode` is a new hire's invitation. */
  HrRecord: { userId: string; signInCode?: SignInCode | null } | undefined;
  Hire: undefined;
  Rehire: { record: HrRecord };
  PeopleImport: undefined;
  LookupEntries: { kind: LookupKind };
  TeamContacts: undefined;
};
