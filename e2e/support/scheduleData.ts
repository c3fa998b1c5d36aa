import { expect } from '@playwright/test';
import * as api from '../../src/services/generated/api';
import { buildInterval } from '../../src/utils/buildInterval';
import { addDaysToDate, getLocalDate, getWeekStart } from '../../src/utils/dates';

/** `dayIndex` 0 is this week's Monday. */
export function getWeekDate({ timezone }, dayIndex) {
  return addDaysToDate(getWeekStart(getLocalDate(Date.now(), timezone), 1), dayIndex);
}

/** Creates a draft from 08:00 to 16:00 on each day. */
export async function createTestDrafts(workplace, dayIndexes, userId = workplace.employee.id) {
  const shifts = dayIndexes.map((dayIndex) => ({
    ...buildInterval(
      getWeekDate(workplace, dayIndex),
      { startTime: '08:00', endTime: '16:00' },
      workplace.timezone,
    ),
    userId,
    siteId: workplace.site.id,
    unpaidBreakMin: 30,
    jobRole: 'Ovens',
  }));
  return (await api.createShifts({ shifts }, workplace.manager.auth)).items;
}

/** Long-presses one cell and moves to another, without releasing. */
export async function dragShift({ page }, sourceName, targetName) {
  await page.getByRole('button', { name: sourceName }).hover();
  const target = await page.getByRole('button', { name: targetName }).boundingBox();
  await page.mouse.down();
  await expect(page.getByLabel('Moving shift')).toBeVisible();
  await page.mouse.move(target.x + target.width / 2, target.y + target.height / 2, { steps: 5 });
}
