import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Column } from '../../../components/Layout';
import { ProgressRing } from '../../../components/ProgressRing';
import { Screen } from '../../../components/screen/Screen';
import { Text } from '../../../components/Text';
import type { Quiz, QuizResult } from '../../../services/generated/api';
import { useColors } from '../../../theme/ThemeContext';
import { useAppNavigation } from '../../routes';

interface QuizResultViewProps {
  title: string;
  quiz: Quiz;
  result: QuizResult;
  onRetake: () => void;
}

export function QuizResultView({
  title,
  quiz,
  result: { score, correctCount, isPassed },
  onRetake,
}: QuizResultViewProps) {
  const navigation = useAppNavigation();
  const tone = isPassed ? 'green' : 'amber';
  const toneColors = useColors().tones[tone];
  const footer = (
    <>
      {!isPassed && <Button label="Try again" icon="refresh" onPress={onRetake} />}
      <Button
        label="Back to the course"
        variant={isPassed ? 'primary' : 'plain'}
        onPress={() => navigation.goBack()}
      />
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      <Column gap="xl" isCentered style={styles.content}>
        <ProgressRing
          size={180}
          strokeWidth={14}
          trackColor={toneColors.background}
          segments={score > 0 ? [{ start: 0, end: score / 100, color: toneColors.text }] : []}
        >
          <Text variant="figure" color={tone}>{`${score}%`}</Text>
        </ProgressRing>
        <Column accessible role="alert" gap="xs">
          <Text variant="title" isCentered>
            {isPassed ? 'You passed' : 'Not quite yet'}
          </Text>
          <Text color="secondary" isCentered>
            {`${correctCount} of ${quiz.questions.length} correct. The pass mark is ${quiz.passMark}%.`}
          </Text>
        </Column>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center' } });
