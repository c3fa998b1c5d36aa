import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Screen } from '../../../components/screen/Screen';
import { SuccessHeader } from '../../../components/SuccessHeader';
import type { ImportResult } from '../../../services/generated/api';
import { formatCount, joinDetails } from '../../../utils/text';
import { InvitationCard } from '../../accounts/InvitationCard';
import { useAppNavigation } from '../../routes';

export function ImportResultView({ result }: { result: ImportResult }) {
  const navigation = useAppNavigation();
  const { newCount, changedCount, unchangedCount, invalidCount, onboardingCount } = result;
  return (
    <Screen footer={<Button label="Done" variant="secondary" onPress={() => navigation.goBack()} />}>
      <SuccessHeader
        title="Import finished"
        message={joinDetails(
          `${newCount} added`,
          changedCount > 0 && `${changedCount} changed`,
          unchangedCount > 0 && `${unchangedCount} unchanged`,
          onboardingCount > 0 && `${onboardingCount} onboarding`,
        )}
      />
      {invalidCount > 0 && (
        <Banner
          tone="amber"
          title={`${formatCount(invalidCount, 'row')} skipped`}
          message="Correct the file and import it again. Nobody is added twice."
        />
      )}
      {newCount > 0 && <InvitationCard createdSince={result.importedAt} />}
    </Screen>
  );
}
