import { expect, it } from 'vitest';
import {
  getOpenExceptions,
  parseTime,
  publishTestShift,
  recordEvents,
} from '../../../test/attendanceFactories.js';
import { createTestWorkplace } from '../../../test/factories.js';
import { dependencies, setTime } from '../../../test/testServer.js';
import { createContext } from '../../context.js';
import { raiseOverdueExceptionsJob } from './raiseOverdueExceptions.js';

it.each([
  ['15:59', [], []],
  ['16:00', ['absent'], []],
  ['19:59', [], [['check_in', '08:00']]],
  ['20:00', ['missing_check_out'], [['check_in', '08:00']]],
])('at %s raises %j for a shift that ends at 16:00', async (jobTime, expectedKinds, entries) => {
  setTime(parseTime('08:00'));
  const workplace = await createTestWorkplace();
  await publishTestShift(workplace, '08:00', '16:00');
  await recordEvents(workplace, ...entries);

  setTime(parseTime(jobTime));
  await raiseOverdueExceptionsJob.run(createContext(dependencies));

  expect((await getOpenExceptions(workplace)).map((exception) => exception.kind)).toEqual(expectedKinds);
});
