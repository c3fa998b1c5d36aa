import { createRouter } from '../../http/router.js';

export const employmentRoutes = createRouter();
