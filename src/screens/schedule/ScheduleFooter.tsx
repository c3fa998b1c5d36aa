import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useDisclosure } from '../../hooks/useDisclosure';
import type { ScheduleMember } from '../../services/generated/api';
import { useColors } from '../../theme/ThemeContext';
import { RADIUS, SIZES, SPACING } from '../../theme/tokens';
import { formatCount } from '../../utils/text';
import { UndoBanner, useDeletedDraft } from './editor/UndoBanner';
import { PublishSheet, WarningsSheet } from './ReviewSheets';
import { describeWarning } from './ScheduleWarnings';
import { listDrafts } from './scheduleWeek';

function summarizeWarnings(members: ScheduleMember[]) {
  const messages = members.flatMap(({ displayName, warnings }) =>
    warnings.map((warning) => describeWarning(displayName, warning)),
  );
  const pendingCount = members.filter((member) => member.pendingChangeCount > 0).length;
  if (messages.length === 0) {
    const text = `${formatCount(pendingCount, 'person has', 'people have')} not seen a change`;
    return pendingCount > 0 ? ({ tone: 'indigo', icon: 'eye-off-outline', text } as const) : null;
  }
  const countsText =
    formatCount(messages.length, 'warning') + (pendingCount > 0 ? `\n${pendingCount} not seen` : '');
  const text = messages.length === 1 && pendingCount === 0 ? messages[0] : countsText;
  return { tone: 'amber', icon: 'warning', text } as const;
}

export function ScheduleFooter({
  members,
  siteId,
}: {
  members: ScheduleMember[];
  siteId: string | undefined;
}) {
  const { tones } = useColors();
  const { draft: deletedDraft } = useDeletedDraft();
  const warningsSheet = useDisclosure();
  const publishSheet = useDisclosure();
  const summary = summarizeWarnings(members);
  const draftCount = members.flatMap((member) => listDrafts(member, siteId)).length;

  const banner = deletedDraft ? (
    <UndoBanner draft={deletedDraft} />
  ) : (
    summary && (
      <Touchable
        onPress={warningsSheet.open}
        style={[styles.summary, { backgroundColor: tones[summary.tone].background }]}
      >
        <Icon name={summary.icon} color={summary.tone} />
        <Column isFlexible>
          <Text variant="detail" color={summary.tone} numberOfLines={2} maxFontSizeMultiplier={1.3}>
            {summary.text}
          </Text>
        </Column>
        <Icon name="chevron-up" size={14} color={summary.tone} />
      </Touchable>
    )
  );

  return (
    <>
      {(banner || draftCount > 0) && (
        <Row>
          {banner && <Column isFlexible>{banner}</Column>}
          {draftCount > 0 && (
            <Button label={`Publish ${draftCount}`} isFlexible={!banner} onPress={publishSheet.open} />
          )}
        </Row>
      )}
      {warningsSheet.isOpen && <WarningsSheet members={members} onClose={warningsSheet.close} />}
      {publishSheet.isOpen && <PublishSheet members={members} siteId={siteId} onClose={publishSheet.close} />}
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.button,
  },
});
