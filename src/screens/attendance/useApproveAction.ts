import { showToast } from '../../components/toast';
import type { Timesheet } from '../../services/generated/api';
import { useApproveTimesheets } from '../../services/timesheets';
import { formatCount } from '../../utils/text';
import { useAction } from '../common/useAction';

export function useApproveAction(timesheets: Timesheet[], confirmApproval = () => Promise.resolve(true)) {
  const approveTimesheets = useApproveTimesheets();
  return useAction(async () => {
    if (!(await confirmApproval())) return;
    const { approvedCount, skippedCount } = await approveTimesheets.mutateAsync(
      timesheets.map(({ userId, date, workedMin }) => ({ userId, date, workedMin })),
    );
    if (skippedCount > 0)
      showToast(`${formatCount(skippedCount, 'day')} changed meanwhile. Check again.`, 'error');
    else showToast(`${formatCount(approvedCount, 'day')} approved`);
  });
}
