import { createRouter } from '../../http/router.js';

export const reportRoutes = createRouter();
