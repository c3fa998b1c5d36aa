import type { DemoOrganization } from './demoOrganization';

export async function seedTraining(_demo: DemoOrganization): Promise<void> {}
