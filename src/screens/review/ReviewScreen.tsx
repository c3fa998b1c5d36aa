import { useState } from 'react';
import { ScreenFrame } from '../../components/screen/ScreenFrame';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useDashboard } from '../../services/dashboard';
import type { ReviewSummary } from '../../services/generated/api';
import { formatCount, joinDetails } from '../../utils/text';
import type { ReviewSection, ScreenProps } from '../routes';
import { ApprovalList } from './ApprovalList';
import { ExceptionList } from './ExceptionList';
import { RequestList } from './RequestList';

const SECTION_OPTIONS: { value: ReviewSection; label: string }[] = [
  { value: 'exceptions', label: 'Exceptions' },
  { value: 'requests', label: 'Requests' },
  { value: 'timesheets', label: 'Timesheets' },
];

function describeOpenWork({ openExceptionCount, pendingRequestCount }: ReviewSummary): string {
  const text = joinDetails(
    openExceptionCount > 0 && formatCount(openExceptionCount, 'exception'),
    pendingRequestCount > 0 && formatCount(pendingRequestCount, 'request'),
  );
  return text || 'Nothing to decide';
}

export function ReviewScreen({ route }: ScreenProps<'Review'>) {
  const [section, setSection] = useState(route.params?.section ?? 'exceptions');
  const review = useDashboard().data?.review;
  const header = <SegmentedControl options={SECTION_OPTIONS} value={section} onChange={setSection} />;
  return (
    <ScreenFrame title="Review hours" subtitle={review ? describeOpenWork(review) : undefined}>
      {section === 'exceptions' && <ExceptionList header={header} />}
      {section === 'requests' && <RequestList header={header} />}
      {section === 'timesheets' && <ApprovalList header={header} initialDate={review?.firstUnapprovedDate} />}
    </ScreenFrame>
  );
}
