import { useTimeFormat } from '../../auth/useTimeFormat';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useNow } from '../../hooks/useNow';
import { canStartNewSession, getClockStatus } from '../../offline/clockState';
import type { OpenSession, CheckpointKind } from '../../services/generated/api';
import { useHasNfc } from '../common/useHasNfc';
import { ForgottenCheckOutSheet } from './ForgottenCheckOutSheet';
import { useHasRequestedCheckOut, type Clock } from './useClock';
import { useClockActions } from './useClockActions';

interface ScanButtonsProps {
  label: string;
  isPrimary: boolean;
  onScan: (method: CheckpointKind) => unknown;
}

function ScanButtons({ label, isPrimary, onScan }: ScanButtonsProps) {
  const hasNfc = useHasNfc();
  const variant = isPrimary ? 'primary' : 'secondary';
  return (
    <Column gap="sm" role="group" aria-label={label}>
      <Text role="heading" variant="label" color="secondary">
        {label}
      </Text>
      <Row>
        <Button
          label="Scan QR"
          icon="qr-code-outline"
          variant={variant}
          isFlexible
          onPress={() => onScan('qr')}
        />
        {hasNfc && (
          <Button
            label="Tap NFC"
            icon="radio-outline"
            variant={variant}
            isFlexible
            onPress={() => onScan('nfc')}
          />
        )}
      </Row>
    </Column>
  );
}

function ForgottenCheckOutBanner({ session }: { session: OpenSession }) {
  const { formatDateTime } = useTimeFormat();
  const sheet = useDisclosure();
  if (useHasRequestedCheckOut(session))
    return <Banner tone="sky" icon="time-outline" message="Your manager will review the time you left." />;
  return (
    <>
      <Banner
        tone="amber"
        title="Forgot to check out?"
        message={`You checked in on ${formatDateTime(session.checkInAt)}.`}
        action={{ label: 'Add time', onPress: sheet.open }}
      />
      {sheet.isOpen && <ForgottenCheckOutSheet session={session} onClose={sheet.close} />}
    </>
  );
}

export function ClockControls({ clock }: { clock: Clock }) {
  const { snapshot, session } = clock;
  const hasRequestedCheckOut = useHasRequestedCheckOut(session);
  const { startScan, breakButton } = useClockActions(clock);
  const nowMs = useNow(5000);
  const canCheckIn = !session || canStartNewSession(snapshot, session, nowMs);
  const isOnBreak = getClockStatus(session) === 'on_break';
  return (
    <>
      {session && canCheckIn && <ForgottenCheckOutBanner session={session} />}
      {canCheckIn && (
        <ScanButtons label="Check in" isPrimary onScan={(method) => startScan('check_in', method)} />
      )}
      {session && !(canCheckIn && hasRequestedCheckOut) && (
        <>
          <ScanButtons
            label={canCheckIn ? 'Still working? Check out' : 'Check out'}
            isPrimary={!canCheckIn && !isOnBreak}
            onScan={(method) => startScan('check_out', method)}
          />
          <Button {...breakButton} variant={isOnBreak && !canCheckIn ? 'primary' : 'secondary'} />
        </>
      )}
    </>
  );
}
