import { createContext } from '../context.js';
import { issueAdminCode } from '../modules/accounts/issueSignInCode.js';
import { AccountReferenceSchema } from '../modules/auth/schemas.js';
import { parseOptions } from './parseOptions.js';
import { runCommand } from './runCommand.js';

await runCommand(async ({ dependencies }) => {
  const { 'org-code': orgCode, identifier } = parseOptions({
    'org-code': AccountReferenceSchema.shape.orgCode,
    identifier: AccountReferenceSchema.shape.identifier,
  });
  const { code, expiresAt } = await issueAdminCode(createContext(dependencies), { orgCode, identifier });
  console.log(`One-time code for ${identifier}, valid until ${expiresAt.toISOString()}:\n${code}`);
});
