import { STEP_ACTIONS } from '@/shared/applications/vocabulary';
import { pageOfParts } from '../db/pageOfParts';
import { route, type Route } from '../http/route';
import { loadApplication } from './detail';
import { createDraft, updateDraft } from './drafts';
import { listApplications, listApprovalQueue } from './lists';
import { takeStep } from './steps';

export const applicationRoutes: Route[] = [
  route('listApplications', (request) => listApplications(request, request.query)),
  route('listApprovalQueue', (request) => listApprovalQueue(request, request.query)),
  route('getApplication', (request) => loadApplication(request, request.id)),
  route('listSteps', async (request) => pageOfParts((await loadApplication(request, request.id)).steps, request.query)),
  route('listCollateral', async (request) =>
    pageOfParts((await loadApplication(request, request.id)).collateral, request.query),
  ),
  route('createApplication', (request) => createDraft(request, request.body)),
  route('updateApplication', (request) => updateDraft(request, request.id, request.body)),
  ...STEP_ACTIONS.map((action) =>
    route(`${action}Application`, (request) => takeStep(action, request, request.id, request.body)),
  ),
];
