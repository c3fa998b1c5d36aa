import { useCurrentUser } from '../../auth/AuthContext';
import { Screen } from '../../components/screen/Screen';
import { useEmployeeDocuments } from '../../services/documents';
import type { ScreenProps } from '../routes';
import { EmployeeDocuments } from './EmployeeDocuments';

export function DocumentsScreen({ route }: ScreenProps<'Documents'>) {
  const currentUserId = useCurrentUser().id;
  const userId = route.params?.userId ?? currentUserId;
  const isOwner = userId === currentUserId;
  const query = useEmployeeDocuments(userId);
  return (
    <Screen
      title={isOwner ? 'My documents' : 'Documents'}
      subtitle={isOwner ? 'Only you and HR can see these' : query.data?.displayName}
      onRefresh={query.refetch}
    >
      <EmployeeDocuments userId={userId} />
    </Screen>
  );
}
