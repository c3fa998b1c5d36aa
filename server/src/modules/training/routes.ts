import { createRouter } from '../../http/router.js';
import { authoringRoutes } from './authoring/routes.js';
import { learningRoutes } from './learning/routes.js';
import { mediaRoutes } from './media/routes.js';
import { overviewRoutes } from './overview/routes.js';

export const trainingRoutes = createRouter();

for (const routes of [authoringRoutes, learningRoutes, mediaRoutes, overviewRoutes])
  trainingRoutes.route('/', routes);
