import { EventEmitter, once } from 'node:events';
import { afterEach, beforeEach } from 'node:test';
import { setUpServerFixture } from '../../../../dev/testing/serverFixture.js';
import { createSignedInPhone } from '../../../../dev/testing/testPhone.js';

export const ROUTES = {
  any: '*',
  login: 'POST /auth/login',
  logout: 'POST /auth/logout',
  pull: 'GET /sync/pull',
  history: 'GET /checks',
  check: 'POST /checks',
  photo: 'POST /photos',
  stop: 'POST /stop-events',
};

/** Adds phones, a request log and faults by route to the server fixture. All three reset for each test. */
export async function setUpSyncFixture() {
  const { server, context, org } = await setUpServerFixture();
  const faultsByRoute = new Map();
  const requestedRoutes = [];
  const phones = [];

  beforeEach(() => {
    faultsByRoute.clear();
    requestedRoutes.length = 0;
    server.interceptor = (request, response, next) => {
      const route = `${request.method} ${request.path}`;
      requestedRoutes.push(route);
      const fault = faultsByRoute.get(route) ?? faultsByRoute.get(ROUTES.any);
      return fault ? fault(request, response, next) : next();
    };
  });
  afterEach(() => phones.splice(0).forEach((phone) => phone.close()));

  async function createPhone(user = org.users.worker) {
    const phone = await createSignedInPhone(server, user);
    phones.push(phone);
    return phone;
  }

  async function createOfflinePhone() {
    const phone = await createPhone();
    await phone.setOnline(false);
    return phone;
  }

  /** Leaves requests to `route` unanswered until `releaseRequests`, which may apply a fault to them. */
  function holdRequests(route) {
    const heldRequests = [];
    const events = new EventEmitter();
    faultsByRoute.set(route, (request, response, next) => {
      heldRequests.push({ request, response, next });
      events.emit('request');
    });
    return {
      async waitForRequests(requestCount = 1) {
        while (heldRequests.length < requestCount) await once(events, 'request');
      },
      releaseRequests(fault) {
        faultsByRoute.delete(route);
        heldRequests.forEach(({ request, response, next }) =>
          fault ? fault(request, response, next) : next(),
        );
      },
    };
  }

  const network = {
    requestedRoutes,
    countRequests: (route) => requestedRoutes.filter((requestedRoute) => requestedRoute === route).length,
    injectFault: (route, fault) => faultsByRoute.set(route, fault),
    clearFaults: () => faultsByRoute.clear(),
    holdRequests,
  };

  /** Lists the user's rows of a PostgreSQL table or view. */
  const listServerRows = (relation, user = org.users.worker) =>
    server.queryRows(`SELECT * FROM ${relation} WHERE user_id = $1`, [user.id]);
  const listServerIds = async (relation, user) => (await listServerRows(relation, user)).map((row) => row.id);

  return { server, context, org, network, createPhone, createOfflinePhone, listServerRows, listServerIds };
}
