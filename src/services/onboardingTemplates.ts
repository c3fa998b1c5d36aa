import { useMutation, useQuery } from '@tanstack/react-query';
import type { RemoteFile } from './files';
import {
  createOnboardingTemplate,
  downloadOnboardingFile,
  listOnboardingTemplates,
  updateOnboardingTemplate,
  type OnboardingStep,
  type OnboardingTemplateInput,
} from './generated/api';

export function useOnboardingTemplates(isEnabled = true) {
  return useQuery({
    queryKey: ['onboardingTemplates'],
    queryFn: async () => (await listOnboardingTemplates()).items,
    enabled: isEnabled,
  });
}

export function useSaveOnboardingTemplate(id: string | undefined) {
  return useMutation({
    mutationFn: (input: OnboardingTemplateInput) =>
      id ? updateOnboardingTemplate(id, input) : createOnboardingTemplate(input),
  });
}

export function buildStepFile({ file, title }: Pick<OnboardingStep, 'file' | 'title'>): RemoteFile | null {
  return file && { ...file, title, requestContent: (options) => downloadOnboardingFile(file.key, options) };
}
