import { createRouter } from '../../http/router.js';
import { createLookupRoutes } from './lookupRoutes.js';

export const hrRoutes = createRouter();

hrRoutes.route('/departments', createLookupRoutes('department', 'Department'));
hrRoutes.route('/job-titles', createLookupRoutes('job_title', 'JobTitle'));
