import { createRouter } from '../../http/router.js';
import { overviewRoutes } from './overview/routes.js';
import { runRoutes } from './runs/routes.js';
import { stepRoutes } from './runs/stepRoutes.js';
import { templateRoutes } from './templates/routes.js';

export const onboardingRoutes = createRouter();

onboardingRoutes.route('/onboarding', templateRoutes);
onboardingRoutes.route('/onboarding', runRoutes);
onboardingRoutes.route('/onboarding', stepRoutes);
onboardingRoutes.route('/onboarding', overviewRoutes);
