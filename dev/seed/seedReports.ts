import type { DemoOrganization } from './demoOrganization';

export async function seedReports(_demo: DemoOrganization): Promise<void> {}
