import { route, type Route } from '../http/route';
import { loadHome } from './storage';

export const homeRoutes: Route[] = [route('getHome', loadHome)];
