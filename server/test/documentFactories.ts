import { createContext } from '../src/context.js';
import { authenticateRequest } from '../src/http/authentication.js';
import { createTestUser, createTestWorkplace, createUniqueName, expectSuccess } from './factories.js';
import { uploadTestFile } from './fileFactories.js';
import { dependencies } from './testServer.js';

export function buildDocumentTypeInput(overrides = {}) {
  return {
    name: createUniqueName('type'),
    category: 'identity',
    instructions: null,
    requirement: 'everyone',
    jobTitleIds: [],
    hasExpiry: false,
    isVisibleToEmployee: true,
    isArchived: false,
    ...overrides,
  };
}

export function createTestDocumentType(hr, overrides) {
  return expectSuccess(hr.post('/document-types', buildDocumentTypeInput(overrides)));
}

export async function postDocument(uploader, owner, type, expiryDate = '2030-01-01') {
  const { key } = await uploadTestFile(uploader);
  return uploader.post(`/hr/${owner.id}/documents`, { documentTypeId: type.id, fileKey: key, expiryDate });
}

export function uploadTestDocument(uploader, owner, type, expiryDate) {
  return expectSuccess(postDocument(uploader, owner, type, expiryDate));
}

export async function getTestDocument(reader, owner, type) {
  const { items } = await expectSuccess(reader.get(`/hr/${owner.id}/documents`));
  return items.find((item) => item.type.id === type.id);
}

export async function createUserContext(client) {
  const context = createContext(dependencies);
  const { currentUser } = await authenticateRequest(context, ['access'], await client.getToken());
  return { ...context, currentUser };
}

/** A workplace with an HR user, and one expiring document type that is required of everyone. */
export async function createDocumentWorkplace() {
  const workplace = await createTestWorkplace();
  const hr = await createTestUser(workplace, { roles: ['hr'], displayName: 'Hana Sato' });
  return {
    ...workplace,
    hr,
    type: await createTestDocumentType(hr, { name: 'Work permit', hasExpiry: true }),
  };
}
