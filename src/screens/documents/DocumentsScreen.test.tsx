import { screen, waitFor } from '@testing-library/react-native';
import { fakeDeviceStore } from '../../../dev/device/fakeDeviceStore';
import { buildErrorFault } from '../../../dev/fake-api/FakeApi';
import { simulateFilePick } from '../../../test/pickFile';
import {
  expectText,
  fillField,
  pressButton,
  renderSignedInApp,
  setDeviceState,
} from '../../../test/renderApp';
import { startTestPhone } from '../../../test/testPhone';

const FILE_REF = { key: 'file-1', mime: 'application/pdf', size: 2048 };
const TYPE = {
  id: 'type-1',
  name: 'Work permit',
  category: 'identity',
  hasExpiry: false,
  isVisibleToEmployee: true,
};
const PENDING_VERSION = {
  id: 'version-1',
  versionNumber: 1,
  file: FILE_REF,
  uploaderName: 'Maya Chen',
  uploadedAt: new Date().toISOString(),
  reviewStatus: 'pending_review',
  reviewedAt: null,
};
const PENDING_DOCUMENT = { status: 'pending_review', versions: [PENDING_VERSION] };
let api, documentsPath;

async function openDocument(overrides = {}, canReview = false) {
  const phone = await startTestPhone();
  api = phone.api;
  documentsPath = `/hr/${api.state.profile.id}/documents`;
  const document = {
    type: TYPE,
    status: 'missing',
    isRequired: true,
    expiryDate: null,
    versions: [],
    ...overrides,
  };
  api.setResponse(`GET ${documentsPath}`, {
    displayName: 'Maya Chen',
    canUpload: true,
    canReview,
    items: [document],
  });
  api.setResponse('POST /files', FILE_REF);
  api.setResponse(`POST ${documentsPath}`, PENDING_VERSION);
  await renderSignedInApp(phone);
  await pressButton(/My documents/);
  await pressButton(/Work permit/);
}

async function submitFile() {
  await pressButton('Files');
  await simulateFilePick();
  await expectText('scan.pdf');
  await pressButton('Send to HR');
}

describe('upload', () => {
  it('uploads the file and attaches it to the document', async () => {
    await openDocument();
    await submitFile();
    await expectText('Sent to HR for review');
    expect(api.listRequestBodies('POST /files')).toEqual([expect.stringContaining('%PDF')]);
    expect(api.listRequestBodies(`POST ${documentsPath}`)).toEqual([
      { documentTypeId: TYPE.id, fileKey: FILE_REF.key, expiryDate: null },
    ]);
  });

  it('requires a file and an expiry date', async () => {
    await openDocument({ type: { ...TYPE, hasExpiry: true } });
    await pressButton('Send to HR');
    await expectText('Take a photo or choose a file');
    await expectText('Required');
  });

  it('keeps the file after a failed upload', async () => {
    await openDocument();
    api.queueFaults('POST /files', { isResponseLost: true });
    await submitFile();
    await expectText(/^No connection/);
    await pressButton('Send to HR');
    await expectText('Sent to HR for review');
  });

  it('cancels a pending upload without an error', async () => {
    await openDocument();
    api.queueFaults('POST /files', { delayMs: 50_000 });
    await submitFile();
    await screen.findByRole('progressbar', { name: 'Upload progress' });
    await pressButton('Cancel upload');
    await screen.findByRole('button', { name: 'Send to HR', disabled: false });
    expect(screen.queryByRole('alert')).toBeNull();
    expect(api.listRequestBodies(`POST ${documentsPath}`)).toEqual([]);
  });

  it('refuses a file over 10 MB before uploading', async () => {
    await openDocument();
    await pressButton('Files');
    await simulateFilePick({ size: 11 * 1024 * 1024 });
    await expectText(/^This file is 11 MB/);
  });

  it('links to the settings when the camera is denied', async () => {
    await openDocument();
    setDeviceState({ isCameraDenied: true });
    await pressButton('Camera');
    await pressButton('Settings');
    expect(fakeDeviceStore.getState().openedSettings).toBe('app');
  });
});

describe('viewing', () => {
  const FILE_ROUTE = 'GET /document-versions/version-1/file';

  it('opens the downloaded PDF', async () => {
    await openDocument(PENDING_DOCUMENT);
    api.setResponse(FILE_ROUTE, '%PDF-1.4');
    await pressButton('Open PDF');
    await waitFor(() =>
      expect(fakeDeviceStore.getState().openedPdf).toMatchObject({
        name: 'Work permit.pdf',
        base64: btoa('%PDF-1.4'),
      }),
    );
  });

  it('loads an image on Retry after a failed download', async () => {
    await openDocument({
      ...PENDING_DOCUMENT,
      versions: [{ ...PENDING_VERSION, file: { ...FILE_REF, mime: 'image/png' } }],
    });
    await expectText('Could not load the photo');
    api.setResponse(FILE_ROUTE, 'image');
    await pressButton('Retry');
    expect(await screen.findByRole('button', { name: 'View Work permit' })).toBeOnTheScreen();
  });
});

describe('review', () => {
  it('is not offered without canReview', async () => {
    await openDocument(PENDING_DOCUMENT);
    await expectText('Waiting for HR to review it');
    expect(screen.queryByRole('button', { name: 'Verify' })).toBeNull();
  });

  it('sends the rejection reason', async () => {
    await openDocument(PENDING_DOCUMENT, true);
    api.setResponse('POST /document-versions/version-1/reject', null);
    await pressButton('Return');
    await fillField('Reason', ' Blurred ');
    await pressButton('Return document');
    await expectText('Returned to Maya');
    expect(api.listRequestBodies('POST /document-versions/version-1/reject')).toEqual([
      { reason: 'Blurred' },
    ]);
  });

  it('reports a concurrent review', async () => {
    await openDocument(PENDING_DOCUMENT, true);
    api.queueFaults('POST /document-versions/version-1/verify', buildErrorFault(409, 'document_not_pending'));
    await pressButton('Verify');
    await expectText(/^This document has just been reviewed/);
  });
});
