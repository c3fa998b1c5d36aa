import { seedDemo } from '../../dev/seed/seedDemo';
import { dropDatabase, prepareDatabase } from '../../dev/server/localDatabase';

// Runs in a tsx process, because Playwright's loader cannot require the server's ES modules.
async function runDatabaseCommand(command) {
  if (command === 'drop') return dropDatabase(process.env.DATABASE_URL);
  const { dependencies, pool } = await prepareDatabase(process.env);
  if (command === 'seed') await seedDemo(dependencies);
  await pool.end();
}

runDatabaseCommand(process.argv[2]).catch((error) => {
  console.error(error.stack, error.response?.data ?? '');
  process.exit(1);
});
