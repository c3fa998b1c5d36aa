import type { DemoOrganization } from './demoOrganization';

export async function seedSchedule(_demo: DemoOrganization): Promise<void> {}
