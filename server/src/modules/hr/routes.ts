import { createRouter } from '../../http/router.js';

export const hrRoutes = createRouter();
