import { healthRoutes } from './http/health.js';
import { createRouter } from './http/router.js';
import { accountRoutes } from './modules/accounts/routes.js';
import { teamRoutes } from './modules/accounts/teamRoutes.js';
import { attendanceRoutes } from './modules/attendance/routes.js';
import { authRoutes } from './modules/auth/routes.js';
import { dashboardRoutes } from './modules/dashboard/routes.js';
import { notificationRoutes } from './modules/notifications/routes.js';
import { organizationRoutes } from './modules/organization/routes.js';
import { shiftRoutes } from './modules/shifts/routes.js';
import { timesheetRoutes } from './modules/timesheets/routes.js';

export const apiRoutes = createRouter();

apiRoutes.route('/', healthRoutes);
apiRoutes.route('/', authRoutes);
apiRoutes.route('/', organizationRoutes);
apiRoutes.route('/', accountRoutes);
apiRoutes.route('/', teamRoutes);
apiRoutes.route('/', timesheetRoutes);
apiRoutes.route('/', shiftRoutes);
apiRoutes.route('/', attendanceRoutes);
apiRoutes.route('/', dashboardRoutes);
apiRoutes.route('/', notificationRoutes);
