import { route, type Route } from '../http/route';
import { workingSetChanges } from './changes';

export const syncRoutes: Route[] = [
  route('syncWorkingSet', (request) => workingSetChanges(request, request.body.held)),
];
