import type { DemoOrganization } from './demoOrganization';

export async function seedHr(_demo: DemoOrganization): Promise<void> {}
