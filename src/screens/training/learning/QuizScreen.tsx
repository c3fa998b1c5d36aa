import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { Column, Row } from '../../../components/Layout';
import { ProgressBar } from '../../../components/ProgressBar';
import { Screen } from '../../../components/screen/Screen';
import { confirmAction } from '../../../components/sheet/confirmAction';
import { Text } from '../../../components/Text';
import { useSubmitQuizAttempt } from '../../../services/training';
import { replaceItem } from '../../../utils/arrays';
import { useAction } from '../../common/useAction';
import type { ScreenProps } from '../../routes';
import { QuizOption } from './QuizOption';
import { QuizResultView } from './QuizResultView';

const LEAVE_CONFIRMATION = {
  title: 'Leave the quiz?',
  message: 'Your answers so far are not kept.',
  confirmLabel: 'Leave',
  cancelLabel: 'Keep going',
  isDestructive: true,
};

export function QuizScreen({ route, navigation }: ScreenProps<'Quiz'>) {
  const { courseId, moduleId, title, quiz } = route.params;
  const attempt = useSubmitQuizAttempt(courseId, moduleId);
  const [questionIndex, setQuestionIndex] = useState(0);
  const [optionIndexes, setOptionIndexes] = useState<number[]>([]);
  const submitAction = useAction(() => attempt.mutateAsync(optionIndexes));
  usePreventRemove(optionIndexes.length > 0 && !attempt.data, ({ data }) => {
    void confirmAction(LEAVE_CONFIRMATION).then((canLeave) => canLeave && navigation.dispatch(data.action));
  });

  const restartQuiz = () => {
    setQuestionIndex(0);
    setOptionIndexes([]);
    attempt.reset();
  };
  const selectOption = (optionIndex: number) =>
    setOptionIndexes(replaceItem(optionIndexes, questionIndex, optionIndex));

  if (attempt.data)
    return <QuizResultView title={title} quiz={quiz} result={attempt.data} onRetake={restartQuiz} />;

  const questionCount = quiz.questions.length;
  const question = quiz.questions[questionIndex];
  const nextButtonProps =
    questionIndex === questionCount - 1
      ? { label: 'Send answers', ...submitAction }
      : { label: 'Next', onPress: () => setQuestionIndex(questionIndex + 1) };
  const footer = (
    <Row>
      {questionIndex > 0 && (
        <Button
          label="Previous"
          variant="secondary"
          isFlexible
          onPress={() => setQuestionIndex(questionIndex - 1)}
        />
      )}
      <Button {...nextButtonProps} isFlexible isDisabled={optionIndexes[questionIndex] === undefined} />
    </Row>
  );
  return (
    <Screen
      key={questionIndex}
      title={title}
      subtitle={`Question ${questionIndex + 1} of ${questionCount}`}
      footer={footer}
    >
      <Column gap="xl">
        <ProgressBar label="Questions answered" value={optionIndexes.length} total={questionCount} />
        <Text role="heading" variant="heading">
          {question?.text}
        </Text>
        <Column role="radiogroup" gap="md">
          {question?.options.map((option, index) => (
            <QuizOption
              key={index}
              label={option}
              isChecked={index === optionIndexes[questionIndex]}
              onPress={() => selectOption(index)}
            />
          ))}
        </Column>
      </Column>
    </Screen>
  );
}
