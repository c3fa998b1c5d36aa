import { useCurrentUser } from '../../auth/AuthContext';
import { useTimeFormat } from '../../auth/useTimeFormat';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column } from '../../components/Layout';
import { CardSkeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useDevice } from '../../device/DeviceContext';
import type { InviteeCounts } from '../../services/generated/api';
import { useInviteeCounts, useIssueInvitationCodes, useMailInvitations } from '../../services/invitations';
import { formatPeopleCount } from '../../utils/text';
import { QueryView } from '../common/QueryView';
import { useAction } from '../common/useAction';
import { buildCodeSheetHtml } from './buildCodeSheetHtml';

function InvitationActions({
  counts: { totalCount, mailableCount },
  createdSince,
}: {
  counts: InviteeCounts;
  createdSince?: string;
}) {
  const { printer } = useDevice();
  const { organization } = useCurrentUser();
  const { formatDateTime } = useTimeFormat();
  const mailInvitations = useMailInvitations();
  const issueCodes = useIssueInvitationCodes();
  const isMailed = mailInvitations.isSuccess;
  const canMail = mailableCount > 0 && !isMailed;
  const printableCount = isMailed ? totalCount - mailableCount : totalCount;

  const mailAction = useAction(() => mailInvitations.mutateAsync({ createdSince }));
  const printAction = useAction(async () => {
    // A reprint reuses the codes, because new ones would invalidate the slips already handed out.
    const issuedCodes = issueCodes.variables?.excludesMailable === isMailed ? issueCodes.data : undefined;
    const { codes, expiresAt } =
      issuedCodes ?? (await issueCodes.mutateAsync({ createdSince, excludesMailable: isMailed }));
    await printer.printHtml(buildCodeSheetHtml(codes, organization, formatDateTime(expiresAt)));
  });

  return (
    <Card>
      <Column gap="xs">
        <Text variant="heading">{`${formatPeopleCount(totalCount)} to invite`}</Text>
        <Text color="secondary">
          Each gets a code that works once, for three days. Printing replaces any code you handed out before.
        </Text>
      </Column>
      {canMail && (
        <Button label={`E-mail ${formatPeopleCount(mailableCount)}`} icon="mail-outline" {...mailAction} />
      )}
      {isMailed && (
        <Banner
          tone="green"
          icon="mail-outline"
          message={`E-mail is on its way to ${formatPeopleCount(mailInvitations.data.mailedCount)}.`}
        />
      )}
      {printableCount > 0 && (
        <Button
          label={`Print codes for ${formatPeopleCount(printableCount)}`}
          icon="print-outline"
          variant={canMail ? 'secondary' : 'primary'}
          {...printAction}
        />
      )}
    </Card>
  );
}

/** Invites everyone who has never signed in, or only the accounts created since `createdSince`. */
export function InvitationCard({ createdSince }: { createdSince?: string }) {
  const query = useInviteeCounts(createdSince);
  return (
    <QueryView query={query} skeleton={<CardSkeleton bodyHeight={140} />}>
      {(counts) =>
        counts.totalCount > 0 ? (
          <InvitationActions counts={counts} createdSince={createdSince} />
        ) : (
          <Banner tone="green" icon="checkmark-circle" message="Nobody is waiting for an invitation." />
        )
      }
    </QueryView>
  );
}
