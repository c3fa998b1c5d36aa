import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useCurrentUser } from '../../../auth/AuthContext';
import type { Option } from '../../../components/OptionRow';
import { Screen } from '../../../components/screen/Screen';
import { ScreenFrame } from '../../../components/screen/ScreenFrame';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { ListSkeleton, PersonCardSkeleton } from '../../../components/Skeleton';
import type { HrRecord } from '../../../services/generated/api';
import { useHrRecord } from '../../../services/hrRecords';
import { SignInCodeSheet } from '../../accounts/SignInCodeSheet';
import { QueryView } from '../../common/QueryView';
import { useDisplayedData } from '../../common/useDisplayedData';
import { EmployeeDocuments } from '../../documents/EmployeeDocuments';
import { RecordOnboardingSection } from '../../onboarding/RecordOnboardingSection';
import type { ScreenProps } from '../../routes';
import { TrainingSection } from '../../training/TrainingSection';
import { ContactSection } from './ContactSection';
import { EmergencyContactsSection } from './EmergencyContactsSection';
import { EmploymentSection } from './EmploymentSection';
import { IdentitySection } from './IdentitySection';
import { JobSection } from './JobSection';
import { NotesSection } from './NotesSection';
import { RecordHistory } from './RecordHistory';
import { RecordMenuButton } from './RecordMenuButton';
import { RecordSummary } from './RecordSummary';

type RecordTab = 'work' | 'personal' | 'documents' | 'history';

const TABS: Option<RecordTab>[] = [
  { value: 'work', label: 'Work' },
  { value: 'personal', label: 'Personal' },
  { value: 'documents', label: 'Documents' },
  { value: 'history', label: 'History' },
];

const SKELETON = (
  <>
    <PersonCardSkeleton />
    <ListSkeleton rowCount={4} />
  </>
);

function WorkTab({ record }: { record: HrRecord }) {
  return (
    <>
      <JobSection record={record} />
      <EmploymentSection record={record} />
      <RecordOnboardingSection record={record} />
      <TrainingSection userId={record.userId} />
      {record.canViewAll && <NotesSection record={record} />}
    </>
  );
}

function PersonalTab({ record }: { record: HrRecord }) {
  const canEditContacts = useCurrentUser().id === record.userId || record.canEditAll;
  return (
    <>
      <IdentitySection record={record} />
      <ContactSection record={record} canEdit={canEditContacts} />
      <EmergencyContactsSection record={record} canEdit={canEditContacts} />
    </>
  );
}

export function HrRecordScreen({ route, navigation }: ScreenProps<'HrRecord'>) {
  const currentUser = useCurrentUser();
  const queryClient = useQueryClient();
  const { userId, signInCode } = route.params ?? { userId: currentUser.id };
  const query = useHrRecord(userId);
  const loadedRecord = useDisplayedData(query);
  const [tab, setTab] = useState<RecordTab>('work');

  const frameProps = {
    title: route.params ? undefined : 'My record',
    actions: loadedRecord?.canEditAll && <RecordMenuButton record={loadedRecord} />,
  };
  const renderHeader = (record: HrRecord) => (
    <>
      <RecordSummary record={record} />
      <SegmentedControl
        options={TABS.filter(({ value }) => value !== 'history' || record.canViewAll)}
        value={tab}
        onChange={setTab}
      />
    </>
  );

  // History is a virtualized list, which cannot be nested in Screen's scroll view.
  if (loadedRecord && tab === 'history') {
    return (
      <ScreenFrame {...frameProps}>
        <RecordHistory userId={userId} header={renderHeader(loadedRecord)} />
      </ScreenFrame>
    );
  }
  return (
    <Screen {...frameProps} onRefresh={() => queryClient.invalidateQueries()}>
      <QueryView query={query} skeleton={SKELETON}>
        {(record) => (
          <>
            {renderHeader(record)}
            {tab === 'work' && <WorkTab record={record} />}
            {tab === 'personal' && <PersonalTab record={record} />}
            {tab === 'documents' && <EmployeeDocuments userId={userId} />}
            {signInCode && (
              <SignInCodeSheet
                user={record}
                signInCode={signInCode}
                onClose={() => navigation.setParams({ signInCode: null })}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
