import { useState } from 'react';
import { Avatar } from '../../components/Avatar';
import { ListCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { ScreenFrame } from '../../components/screen/ScreenFrame';
import { SearchField } from '../../components/SearchField';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/sheet/Sheet';
import type { TeamContact } from '../../services/generated/api';
import { useTeamContacts } from '../../services/hrRecords';
import { getFirstName } from '../../utils/text';
import { NoSearchResults } from '../common/NoSearchResults';
import { PagedList } from '../common/PagedList';
import { PhoneRow } from './PhoneRow';

function TeamContactSheet({ member, onClose }: { member: TeamContact; onClose: () => void }) {
  const { displayName, phone, emergencyContacts } = member;
  const hint = `${getFirstName(displayName)} can add one under My record.`;
  return (
    <Sheet title={displayName} onClose={onClose}>
      <ListCard>
        {phone ? (
          <PhoneRow contact={{ name: displayName, relationship: null, phone }} />
        ) : (
          <ListRow title="No phone number" detail={hint} />
        )}
      </ListCard>
      <Section label="In an emergency">
        <ListCard>
          {emergencyContacts.map((contact, index) => (
            <PhoneRow key={index} contact={contact} />
          ))}
          {emergencyContacts.length === 0 && <ListRow title="No emergency contact" detail={hint} />}
        </ListCard>
      </Section>
    </Sheet>
  );
}

export function TeamContactsScreen() {
  const [search, setSearch] = useState('');
  const [selectedMember, setSelectedMember] = useState<TeamContact | null>(null);
  const query = useTeamContacts(search);
  const emptyState = (
    <EmptyState
      icon="call-outline"
      title="No team members"
      message="Phone numbers and emergency contacts show here for the teams you manage."
    />
  );
  return (
    <ScreenFrame title="Team contacts" subtitle="Phone and emergency contacts">
      <PagedList
        query={query}
        header={<SearchField placeholder="Name" onSearch={setSearch} />}
        emptyState={search ? <NoSearchResults /> : emptyState}
        getKey={(member) => member.userId}
        renderRow={(member) => (
          <ListRow
            title={member.displayName}
            detail={member.phone ?? 'No phone number'}
            leading={<Avatar name={member.displayName} />}
            onPress={() => setSelectedMember(member)}
          />
        )}
      />
      {selectedMember && <TeamContactSheet member={selectedMember} onClose={() => setSelectedMember(null)} />}
    </ScreenFrame>
  );
}
