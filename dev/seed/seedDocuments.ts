import type { DemoOrganization } from './demoOrganization';

export async function seedDocuments(_demo: DemoOrganization): Promise<void> {}
