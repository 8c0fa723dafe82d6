import { act, screen, waitFor } from '@testing-library/react-native';
import { millisecondsInHour } from 'date-fns/constants';
import { shareAsync } from 'expo-sharing';
import { loadPdf } from '@/lib/documents/loadPdf';
import { MAX_KEPT_DOWNLOADS } from '@/lib/documents/ports';
import { disk, File } from '@/lib/documents/testing/memoryFiles';
import {
  answerAlerts,
  applicationRecord,
  customerRecord,
  documentRecord,
  findIn,
  openAppAs,
  press,
  signInAs,
  startFakeApi,
  users,
} from '@/lib/testing';
import { Problem } from '@/shared/problem';

const PDF = '%PDF-1.4 Dear Baraka Textiles';

function fakeWith(status, documentFields?) {
  const customer = customerRecord();
  const application = applicationRecord(customer, {
    status,
    submitted_at: status === 'draft' ? null : new Date().toISOString(),
  });
  const document = documentRecord({ status: 'ready', application_id: application.id, ...documentFields });
  const api = startFakeApi({
    customers: [customer],
    applications: [application],
    documents: documentFields ? [document] : [],
  });
  api.handle({
    getDocumentFile: () => Uint8Array.from(Buffer.from(PDF)),
    retryDocument: ({ id }) => Object.assign(findIn(api.documents, id), { status: 'generating', failure: null }),
  });
  return { api, document, address: `/applications/${application.id}` };
}

const filesWith = (words) => [...disk.files.values()].filter(({ content }) => Buffer.from(content).includes(words));
const shownPdf = async () => new File((await screen.findByTestId('pdf')).props.source.uri).text();
const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

beforeEach(() => {
  disk.files.clear();
  disk.isFull = false;
});

it('shows Generating…, polls every 2 seconds until ready, then opens and shares the file', async () => {
  const { api, address } = fakeWith('approved');
  await openAppAs(users.officer, address);
  await press('Generate offer letter');
  await screen.findByText('Generating…');
  await pass(1500);
  expect(api.callsTo('getDocument')).toHaveLength(1);
  await pass(1000);
  expect(screen.getByText('Ready')).toBeTruthy();
  await pass(6000);
  expect(api.callsTo('getDocument')).toHaveLength(2);

  await press(/Offer letter/);
  expect(await shownPdf()).toBe(PDF);
  const { source, trustAllCerts } = screen.getByTestId('pdf').props;
  expect(trustAllCerts).toBe(false);
  await press('Share');
  expect(shareAsync).toHaveBeenCalledWith(source.uri, expect.objectContaining({ mimeType: 'application/pdf' }));
});

it.each([
  ['draft', 'officer', []],
  ['submitted', 'approver', ['Generate memorandum']],
  ['approved', 'officer', ['Generate memorandum', 'Generate offer letter']],
  ['approved', 'recovery', []],
])('when the application is %s, offers the %s role %j', async (status, role, labels) => {
  await openAppAs(users[role], fakeWith(status).address);
  await screen.findByText(/^No documents yet/);
  expect(screen.queryAllByText(/^Generate /).map((label) => label.props.children)).toEqual(labels);
});

it('shows why a document failed, and Retry brings it to ready', async () => {
  const failure = { code: 'document_font_missing', params: { character: '李', unicode: 'U+674E' } };
  await openAppAs(users.officer, fakeWith('submitted', { status: 'failed', failure }).address);
  await screen.findByText(/No font on the server has “李”/);
  await press('Retry');
  expect(await screen.findByText('Ready')).toBeTruthy();
});

it('shows the server’s refusal', async () => {
  const { api, address } = fakeWith('approved');
  api.failNext('createApplicationDocument', new Problem(409, 'offer_needs_approval'));
  await openAppAs(users.officer, address);
  await press('Generate offer letter');
  expect(await screen.findByText('An offer letter needs an approved application')).toBeTruthy();
});

describe('a download', () => {
  it('is encrypted once the viewer closes, and opens again offline', async () => {
    const { api, address } = fakeWith('approved', {});
    await openAppAs(users.officer, address);
    await press(/Credit memorandum/);
    await shownPdf();
    api.offline = true;
    await press('Back');
    await screen.findByText('Generating a document needs a connection');
    expect(screen.getByRole('button', { name: 'Generate memorandum' })).toBeDisabled();
    expect([disk.files.size, filesWith('Baraka').length]).toEqual([1, 0]);

    await press(/Credit memorandum/);
    expect(await shownPdf()).toBe(PDF);
  });

  it('is not there for the next user after a session ends, and is wiped by Sign out', async () => {
    const { api, document } = fakeWith('approved', {});
    await openAppAs(users.officer, `/documents/${document.id}`);
    await shownPdf();
    jest.setSystemTime(Date.now() + 8 * millisecondsInHour);
    await pass(60_000);
    await signInAs(users.approver);
    await screen.findByText(/^Good /);
    expect(filesWith('Baraka')).toEqual([]);
    await act(() => loadPdf(document.id));
    expect(api.callsTo('getDocumentFile')).toHaveLength(2);

    answerAlerts('Sign out');
    await press('Settings');
    await press('Sign out');
    await waitFor(() => expect(disk.files.size).toBe(0));
  });

  it('is fetched again when its copy is damaged, and makes way for newer ones', async () => {
    const { api } = fakeWith('approved');
    await openAppAs(users.officer);
    const load = async (id) => Buffer.from((await loadPdf(id)).bytes).toString();
    await act(async () => {
      await load('first');
      new File([...disk.files.keys()][0]).write('ZGFtYWdlZA==');
      expect(await load('first')).toBe(PDF);
      expect(api.callsTo('getDocumentFile')).toHaveLength(2);
      for (let count = 0; count < MAX_KEPT_DOWNLOADS; count += 1) await load(`later-${count}`);
    });
    expect(disk.files.size).toBe(MAX_KEPT_DOWNLOADS);
    expect([...disk.files.keys()].join()).not.toContain('first');
  });

  it('says so when the phone is full, and opens on Retry once there is room', async () => {
    const { document } = fakeWith('approved', {});
    disk.isFull = true;
    await openAppAs(users.officer, `/documents/${document.id}`);
    await screen.findByText('This document could not be opened');
    expect(screen.getByText(/out of space/)).toBeTruthy();
    disk.isFull = false;
    await press('Retry');
    expect(await shownPdf()).toBe(PDF);
  });
});
