import { createRouter } from '../../http/router.js';

export const fileRoutes = createRouter();
