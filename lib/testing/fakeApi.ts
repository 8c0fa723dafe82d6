import { millisecondsInHour } from 'date-fns/constants';
import { serveWith } from '@/lib/api/testing/serveWith';
import { endpoints } from '@/shared/contract';
import { SESSION_HOURS } from '@/shared/contract/auth';
import { Problem, parseOrThrow } from '@/shared/problem';
import { lendingHandlers, page } from './fakeLending';
import { institution, users } from './records';

export const PASSWORD = 'a password for tests';

const sessionHandlers = {
  getHealth: () => ({ status: 'ok' }),
  signIn: ({ body }) => {
    const user = Object.values(users).find(({ email }) => email === body.email);
    if (!user || body.password !== PASSWORD) throw new Problem(401, 'wrong_credentials');
    const expires_at = new Date(Date.now() + SESSION_HOURS * millisecondsInHour).toISOString();
    return { token: user.id, user, institution, expires_at };
  },
  signOut: () => ({}),
  getMe: ({ user }) => ({ ...user, institution }),
  listUsers: ({ query }) => page(Object.values(users).filter(({ role }) => role === (query.role ?? role))),
  syncWorkingSet: () => ({ records: [], dropped: [], remaining: 0, is_complete: true, colleagues: [users.recovery] }),
};

function errorReplyOf({ status, code, message, details }) {
  return {
    status,
    body: { code, message, params: details.params, field_codes: details.fields, current: details.current },
  };
}

/**
 * Puts an in-memory API behind the app's client. Requests are held to the contract. A handler takes
 * `{ id, query, body, user }` and gives the reply, or throws a `Problem` to answer 401, 409 or 422.
 */
export function startFakeApi(given = {}) {
  const records = { customers: [], applications: [], loans: [], documents: [], ...given };
  const handlers = { ...sessionHandlers, ...lendingHandlers(records) };

  function replaceOnce(name, handler) {
    const usual = handlers[name];
    handlers[name] = () => {
      handlers[name] = usual;
      return handler();
    };
  }

  const fake = {
    ...records,
    offline: false,
    calls: [],
    callsTo: (name) => fake.calls.filter((call) => call.name === name),
    /** Adds handlers, or replaces them. */
    handle: (more) => void Object.assign(handlers, more),
    /** Throws this from the next call to `name` only. A plain `Error` stands for a lost request. */
    failNext: (name, error) => replaceOnce(name, () => Promise.reject(error)),
    /** Leaves the next call to `name` unanswered until the app has given up on it. */
    hangNext: (name) =>
      replaceOnce(name, () => new Promise((_, drop) => setTimeout(() => drop(new Error('No answer')), 20_100))),
  };

  serveWith(async (call) => {
    if (fake.offline) throw new Error('The fake API is offline');
    fake.calls.push(call);
    const { access, body: bodySchema } = endpoints[call.name];
    const user = Object.values(users).find(({ id }) => id === call.token);
    try {
      if (access !== 'public' && !user) throw new Problem(401, 'not_signed_in');
      if (!handlers[call.name]) throw new Problem(404, 'not_found');
      const body = bodySchema && parseOrThrow(bodySchema, call.body ?? {});
      return { body: await handlers[call.name]({ ...call, body, user }) };
    } catch (error) {
      if (error instanceof Problem) return errorReplyOf(error);
      throw error;
    }
  });
  return fake;
}
