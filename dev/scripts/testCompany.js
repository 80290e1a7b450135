/** Creates accounts and companies on the test backend, for the app's and the browser's tests. */
const { randomUUID } = require('node:crypto');

const axios = require('axios');

const { waitForMailLink } = require('./testMail');

const PASSWORD = 'correct horse battery';

function generateEmail() {
  return `${randomUUID()}@example.com`;
}

/** Returns an axios instance whose methods resolve with the response body. */
function createTestApi(token, entityId) {
  const api = axios.create({
    baseURL: process.env.TEST_API_URL,
    adapter: 'http',
    headers: { Authorization: token && `Bearer ${token}`, 'X-Entity-Id': entityId },
  });
  api.interceptors.response.use(
    (response) => response.data,
    ({ config, response, message }) => {
      throw new Error(`${config.url}: ${message} ${JSON.stringify(response?.data)}`);
    },
  );
  return api;
}

function signUpUser() {
  const account = {
    email: generateEmail(),
    password: PASSWORD,
    first_name: 'Anna',
    last_name: 'Keller',
    language: 'en',
  };
  return createTestApi().post('/auth/signup', account);
}

/** @returns {Promise<{token: string, user: object, membership: object, api: object}>} */
async function loadMember(credentials) {
  const [membership] = (await createTestApi(credentials.token).get('/memberships')).items;
  return {
    ...credentials,
    membership,
    api: createTestApi(credentials.token, membership.entity_id),
  };
}

/** Creates an entity and returns its admin. */
async function createAdmin(entityValues) {
  const credentials = await signUpUser();
  await createTestApi(credentials.token).post('/entities', {
    name: 'Muster AG',
    canton: 'ZH',
    ...entityValues,
  });
  return loadMember(credentials);
}

async function createMember(admin, { name = 'Marta Silva', ...inviteValues } = {}) {
  const email = generateEmail();
  await admin.api.post('/invites', { email, role: 'employee', language: 'en', ...inviteValues });
  const token = new URL(await waitForMailLink(email)).searchParams.get('token');
  const [firstName, lastName] = name.split(' ');
  const acceptance = { token, password: PASSWORD, first_name: firstName, last_name: lastName };
  return loadMember(await createTestApi().post('/auth/accept-invite', acceptance));
}

module.exports = {
  PASSWORD,
  createAdmin,
  createMember,
  createTestApi,
  generateEmail,
  loadMember,
  signUpUser,
};
