import { createRouter } from '../../http/router.js';

export const ticketRoutes = createRouter();
