import { createRouter } from '../../http/router.js';

export const documentRoutes = createRouter();
