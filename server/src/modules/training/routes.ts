import { createRouter } from '../../http/router.js';

export const trainingRoutes = createRouter();
