import { runInTransaction, type Context } from '../../context.js';
import { insertUser } from '../accounts/saveUser.js';
import { recordSystemAuditEntry } from '../audit/recordAuditEntry.js';
import { createSignInCode } from '../auth/signInCodes.js';
import { insertDefaultTemplate } from '../onboarding/templates/insertDefaultTemplate.js';
import { insertOrganization } from '../organization/organizations.js';
import { insertDefaultPolicy } from '../timesheets/policyQueries.js';

interface OrganizationInput {
  orgCode: string;
  name: string;
  timezone: string;
  adminEmail: string;
  adminName: string;
}

/** Creates an organization with its defaults and first admin, and returns the admin's invitation code. */
export function createOrganization(context: Context, input: OrganizationInput) {
  return runInTransaction(context, async (context) => {
    const { id: orgId } = await insertOrganization(context, input.orgCode, input.name);
    await insertDefaultPolicy(context, orgId, input.timezone);
    await insertDefaultTemplate(context, orgId);
    const admin = await insertUser(context, orgId, {
      displayName: input.adminName,
      email: input.adminEmail,
      roles: ['admin'],
      teamIds: [],
    });
    await recordSystemAuditEntry(context, orgId, { action: 'account.created', subjectId: admin.id });
    return createSignInCode(context, admin, { kind: 'displayed', isInvitation: true });
  });
}
