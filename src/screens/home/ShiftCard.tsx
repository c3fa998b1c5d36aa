import { useTimeFormat } from '../../auth/useTimeFormat';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FeaturedCard } from '../../components/FeaturedCard';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { useNow } from '../../hooks/useNow';
import { canStartNewSession, getClockStatus } from '../../offline/clockState';
import { formatDate, formatRelativeDate } from '../../utils/dates';
import { formatTimer } from '../../utils/duration';
import { joinDetails } from '../../utils/text';
import { CLOCK_STATUS_PILLS, describeShiftStart } from '../clock/clockTexts';
import { calculateTimerMs, findDisplayedShift } from '../clock/sessionDisplay';
import type { Clock } from '../clock/useClock';
import { useClockActions } from '../clock/useClockActions';

/** A 24-hour range fits the figure style at 320 points; longer text needs the title style. */
const MAX_FIGURE_LENGTH = 13;

const APPEARANCES = {
  featured: {
    Container: FeaturedCard,
    titleColor: 'onPrimary',
    detailColor: 'onPrimarySecondary',
    pillTone: 'onPrimary',
    buttonVariant: 'card',
  },
  plain: {
    Container: Card,
    titleColor: 'text',
    detailColor: 'secondary',
    pillTone: 'indigo',
    buttonVariant: 'secondary',
  },
} as const;

export function ShiftCard({ clock, isFeatured }: { clock: Clock; isFeatured: boolean }) {
  const { Container, titleColor, detailColor, pillTone, buttonVariant } =
    APPEARANCES[isFeatured ? 'featured' : 'plain'];
  const nowMs = useNow(1000);
  const { formatTime, formatTimeRange, getDate } = useTimeFormat();
  const { startScan, breakButton } = useClockActions(clock);

  // With a forgotten check-out, the card leads with the next check-in.
  const session =
    clock.session && !canStartNewSession(clock.snapshot, clock.session, nowMs) ? clock.session : null;
  const status = getClockStatus(session);
  const shift = findDisplayedShift(clock.snapshot, session, nowMs);
  const date = getDate(shift?.start ?? nowMs);
  const shiftTimes = shift && formatTimeRange(shift.start, shift.end);

  const pillLabel = session ? CLOCK_STATUS_PILLS[status].label : shift && describeShiftStart(shift, nowMs);
  const headline = session
    ? formatTimer(calculateTimerMs(session, nowMs))
    : (shiftTimes ?? 'No shifts published yet');
  const unscheduledDetail = session
    ? `Unscheduled, since ${formatTime(session.checkInAt)}`
    : 'Asked to work? You can still check in.';

  return (
    <Container>
      <Column gap="xs">
        <Row>
          <Column isFlexible>
            <Text variant="label" color={detailColor}>
              {joinDetails(...new Set([formatRelativeDate(date, getDate(nowMs)), formatDate(date)]))}
            </Text>
          </Column>
          {pillLabel ? <Pill label={pillLabel} tone={pillTone} /> : null}
        </Row>
        <Text
          variant={headline.length > MAX_FIGURE_LENGTH ? 'subtitle' : 'figure'}
          color={titleColor}
          isTabular={session !== null}
        >
          {headline}
        </Text>
        <Row gap="xs">
          {shift && <Icon name="location-outline" size={16} color={detailColor} />}
          <Column isFlexible>
            <Text color={detailColor}>
              {shift ? joinDetails(shift.siteName, session ? shiftTimes : shift.jobRole) : unscheduledDetail}
            </Text>
          </Column>
        </Row>
      </Column>
      {status === 'off' && (
        <Button
          label="Check in"
          icon="qr-code-outline"
          variant={buttonVariant}
          onPress={() => startScan('check_in', 'qr')}
        />
      )}
      {status !== 'off' && (
        <Row>
          <Button {...breakButton} variant={buttonVariant} isFlexible />
          <Button
            label="Check out"
            icon="qr-code-outline"
            variant={buttonVariant}
            isFlexible
            onPress={() => startScan('check_out', 'qr')}
          />
        </Row>
      )}
    </Container>
  );
}
