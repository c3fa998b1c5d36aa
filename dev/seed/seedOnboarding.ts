import type { DemoOrganization } from './demoOrganization';

export async function seedOnboarding(_demo: DemoOrganization): Promise<void> {}
