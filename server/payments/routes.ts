import { route, type Route } from '../http/route';
import { recordPayment, reversePayment } from './storage';

export const paymentRoutes: Route[] = [
  route('recordPayment', (request) => recordPayment(request, request.id, request.body)),
  route('reversePayment', (request) => reversePayment(request, request.id, request.body.reason)),
];
