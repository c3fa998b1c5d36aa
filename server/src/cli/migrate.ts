import { migrateDatabase } from '../db/migrate.js';
import { runCommand } from './runCommand.js';

await runCommand(async ({ pool }) => {
  await migrateDatabase(pool);
  console.log('Database schema is up to date.');
});
