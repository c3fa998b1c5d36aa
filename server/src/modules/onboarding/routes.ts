import { createRouter } from '../../http/router.js';

export const onboardingRoutes = createRouter();
