import type { DemoOrganization } from './demoOrganization';

export async function seedTickets(_demo: DemoOrganization): Promise<void> {}
