import { formatCount, joinDetails } from '../../../utils/text';
import { useAppNavigation } from '../../routes';
import type { TrainingScreenParams } from '../screenParams';
import { ViewerPanel } from './ViewerPanel';

export function QuizPanel(params: TrainingScreenParams['Quiz']) {
  const navigation = useAppNavigation();
  const { questions, passMark, bestScore, isPassed } = params.quiz;
  const summary =
    bestScore === null ? formatCount(questions.length, 'question') : `Your best is ${bestScore}%`;
  return (
    <ViewerPanel
      icon={isPassed ? 'trophy-outline' : 'help-circle-outline'}
      title={params.title}
      detail={isPassed ? `Passed with ${bestScore}%` : joinDetails(summary, `Pass mark ${passMark}%`)}
      action={{
        label: bestScore === null ? 'Start quiz' : 'Retake quiz',
        onPress: () => navigation.navigate('Quiz', params),
      }}
    />
  );
}
