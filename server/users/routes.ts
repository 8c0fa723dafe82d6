import { and, eq, not } from 'drizzle-orm';
import type { Role } from '@/shared/contract/endpoint';
import { pagedList } from '../db/paging';
import { users } from '../db/schema';
import { route, type Route } from '../http/route';
import { colleagueColumns } from './storage';

const readColleagues = pagedList({ table: users, columns: colleagueColumns }, ({ role }: { role?: Role }) => [
  { where: and(not(users.disabled), role && eq(users.role, role)), keys: [users.full_name, users.id] },
]);

export const userRoutes: Route[] = [
  route('listUsers', ({ db, query }) => readColleagues(db, query, { role: query.role })),
];
