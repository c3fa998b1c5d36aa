import { createContext } from '../context.js';
import { EmailSchema, NameSchema, TimezoneSchema } from '../http/schemas.js';
import { createOrganization } from '../modules/employment/createOrganization.js';
import { OrgCodeSchema } from '../modules/organization/schemas.js';
import { parseOptions } from './parseOptions.js';
import { runCommand } from './runCommand.js';

await runCommand(async ({ dependencies }) => {
  const options = parseOptions({
    'org-code': OrgCodeSchema,
    name: NameSchema,
    timezone: TimezoneSchema,
    'admin-email': EmailSchema,
    'admin-name': NameSchema.default('Administrator'),
  });
  const { code, expiresAt } = await createOrganization(createContext(dependencies), {
    orgCode: options['org-code'],
    name: options.name,
    timezone: options.timezone,
    adminEmail: options['admin-email'],
    adminName: options['admin-name'],
  });
  console.log(`Created organization ${options['org-code']}.`);
  console.log(
    `One-time code for ${options['admin-email']}, valid until ${expiresAt.toISOString()}:\n${code}`,
  );
});
