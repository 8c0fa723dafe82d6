import { applicationRoutes } from './applications/routes';
import { authRoutes } from './auth/routes';
import { customerRoutes } from './customers/routes';
import { documentRoutes } from './documents/routes';
import { homeRoutes } from './home/routes';
import type { Route } from './http/route';
import { loanRoutes } from './loans/routes';
import { openApiRoutes } from './openapi/routes';
import { paymentRoutes } from './payments/routes';
import { recoveryRoutes } from './recovery/routes';
import { reportRoutes } from './reports/routes';
import { syncRoutes } from './sync/routes';
import { userRoutes } from './users/routes';

export const routes: readonly Route[] = [
  ...homeRoutes,
  ...recoveryRoutes,
  ...loanRoutes,
  ...customerRoutes,
  ...applicationRoutes,
  ...paymentRoutes,
  ...documentRoutes,
  ...reportRoutes,
  ...syncRoutes,
  ...authRoutes,
  ...userRoutes,
  ...openApiRoutes,
];
