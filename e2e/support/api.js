import { randomInt, randomUUID } from 'node:crypto';

import { API_URL } from './addresses';

export const TEST_PASSWORD = 'correct horse battery';

// Rate limits count per client address, and the suite makes more accounts than one household.
const createClientAddress = () => `127.${randomInt(1, 255)}.${randomInt(255)}.${randomInt(1, 255)}`;

/** Sends a request as `account` (null for none) and returns the JSON body. Throws on an error status. */
export const callApi = async (account, method, path, body) => {
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(`${API_URL}${path}`, {
    method,
    body: isJson ? JSON.stringify(body) : body,
    headers: {
      'X-Forwarded-For': createClientAddress(),
      ...(isJson && { 'Content-Type': 'application/json' }),
      ...(account && { Authorization: `Bearer ${account.access_token}` }),
    },
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${method} ${path} returned status=${response.status}: ${text}`);
  }
  return text ? JSON.parse(text) : null;
};

export const createEmail = () => `${randomUUID().slice(-12)}@example.com`;

/** Returns an account: `{ access_token, user }`. */
export const createAccount = (displayName = 'Mum') =>
  callApi(null, 'POST', '/auth/signup', {
    email: createEmail(),
    password: TEST_PASSWORD,
    display_name: displayName,
  });

/** Signs in to the demo family. Tests share it, so they must not change it. */
export const getDemoAccount = async (displayName) => {
  const logins = await callApi(null, 'GET', '/dev/logins');
  const { email, password } = logins.find((login) => login.display_name === displayName);
  return callApi(null, 'POST', '/auth/login', { email, password });
};

export const createChild = (account, fields) =>
  callApi(account, 'POST', '/children', {
    name: 'Mia',
    birth_date: '2024-03-14',
    sex: 'girl',
    ...fields,
  });

export const createInvite = (parent, child, role = 'family') =>
  callApi(parent, 'POST', '/invites', { child_id: child.id, role });

export const createAlbum = (parent, child, title = 'Days out') =>
  callApi(parent, 'POST', `/children/${child.id}/albums`, { title });

/** Creates an account and makes it a member of `child`. */
export const createMember = async (
  parent,
  child,
  { role = 'family', displayName = 'Grandma' } = {},
) => {
  const member = await createAccount(displayName);
  const { code } = await createInvite(parent, child, role);
  await callApi(member, 'POST', `/invites/${code}/accept`);
  return member;
};

const getSampleFile = async (name, parameters) => {
  const response = await fetch(`${API_URL}/dev/samples/${name}?${new URLSearchParams(parameters)}`);
  if (!response.ok) {
    throw new Error(`Sample name=${name} returned status=${response.status}`);
  }
  return {
    name,
    mimeType: response.headers.get('Content-Type'),
    buffer: Buffer.from(await response.arrayBuffer()),
  };
};

/**
 * Returns a JPEG in the form that `fileChooser.setFiles` takes.
 * @param {{ captured_at?: string, scene_index?: number }} [parameters] e.g. '2024-05-10T23:04:00'.
 */
export const getSamplePhoto = (parameters) => getSampleFile('photo.jpg', parameters);

/** @param {{ duration_s?: number }} [parameters] */
export const getSampleVideo = (parameters) => getSampleFile('video.mp4', parameters);

/** Creates a ready memory: a note, or a photo memory when `files` has items. */
export const createMemory = async (account, child, { files = [], ...fields } = {}) => {
  const { id } = await callApi(account, 'POST', '/memories', {
    id: randomUUID(),
    child_id: child.id,
    type: files.length > 0 ? 'photo' : 'note',
    story: 'A day to remember',
    taken_on: '2024-05-10',
    visibility: 'all',
    media_count: files.length,
    ...fields,
  });
  for (const [position, file] of files.entries()) {
    const form = new FormData();
    form.set('id', randomUUID());
    form.set('position', position);
    form.set('file', new File([file.buffer], file.name, { type: file.mimeType }));
    await callApi(account, 'POST', `/memories/${id}/media`, form);
  }
  return callApi(account, 'GET', `/memories/${id}`);
};

/** Returns the code in the last email or text message to `recipient`, or undefined. */
export const getLastCode = async (recipient) => {
  const texts = await callApi(null, 'GET', `/dev/messages?${new URLSearchParams({ recipient })}`);
  return texts.at(-1)?.match(/\d{6}/)[0];
};
