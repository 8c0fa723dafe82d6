import { and, eq, not } from 'drizzle-orm';
import { readPage } from '../db/paging';
import { users } from '../db/schema';
import { route, type Route } from '../http/route';
import { colleagueColumns } from './storage';

export const userRoutes: Route[] = [
  route('listUsers', ({ db, query }) =>
    readPage(db, query, { table: users, columns: colleagueColumns }, [
      { where: and(not(users.disabled), query.role && eq(users.role, query.role)), keys: [users.full_name, users.id] },
    ]),
  ),
];
