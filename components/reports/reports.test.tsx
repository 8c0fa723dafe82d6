import { screen } from '@testing-library/react-native';
import { printToFileAsync } from 'expo-print';
import { disk } from '@/lib/documents/testing/memoryFiles';
import { choose, documentRecord, openAppAs, page, press, startFakeApi, users } from '@/lib/testing';
import { referenceOf } from '@/shared/documents/rules';

const spread = [
  { over_days: null, up_to_days: 5, count: 2 },
  { over_days: 5, up_to_days: null, count: 1 },
];
const REPORT = { count: 3, average_days: 4, median_days: 2.5, within_5_days_pct: 66.7, spread };
const EMPTY = { count: 0, average_days: null, median_days: null, within_5_days_pct: null, spread: [] };

async function openReports() {
  const api = startFakeApi();
  api.handle({
    getTatReport: ({ query }) => (query.product ? EMPTY : REPORT),
    listTatExports: () => page(api.documents),
    createTatExport: ({ body: { id, from, to } }) => {
      api.documents.push(
        documentRecord({ id, kind: 'tat_report', status: 'ready', scope: { from, to, product: null } }),
      );
      return api.documents.at(-1);
    },
    getDocumentFile: () => Uint8Array.from(Buffer.from('%PDF')),
  });
  await openAppAs(users.approver, '/reports');
  await screen.findByText('4.0 days');
  return api;
}

it('shows the figures, and dashes for a product with no decisions', async () => {
  await openReports();
  expect(screen.getByTestId('tat-median')).toHaveTextContent('Median2.5 days');
  expect(screen.getByTestId('tat-within')).toHaveTextContent('Within 5 days66.7%');
  expect(screen.getByText('Over 5 days')).toBeTruthy();

  await choose('Product', 'Mortgage');
  await screen.findByText(/^Nothing was approved or rejected/);
  expect(screen.getByTestId('tat-average')).toHaveTextContent('Average—');
});

it('prints fresh figures with expo-print, saves the PDF as a document and opens it', async () => {
  const api = await openReports();
  api.handle({ getTatReport: () => ({ ...REPORT, average_days: 4.2 }) });
  await press('Export PDF');
  await screen.findByTestId('pdf');

  const [{ body }] = api.callsTo('createTatExport');
  const { html } = printToFileAsync.mock.lastCall[0];
  for (const words of ['Example Credit', '4.2 days', '66.7%', referenceOf('tat_report', body.id), 'Page 1 of 1']) {
    expect(html).toContain(words);
  }
  expect(atob(body.pdf)).toBe('%PDF-printed %%EOF');
  expect([...disk.files.keys()].join()).not.toContain('printed');
  await press('Back');
  expect(await screen.findByText('TAT report')).toBeTruthy();
});

it('sends the same export again after a lost reply', async () => {
  const api = await openReports();
  api.failNext('createTatExport', new Error('Lost'));
  await press('Export PDF');
  await screen.findByText('No connection');
  await press('Export PDF');
  await screen.findByTestId('pdf');
  const [first, second] = api.callsTo('createTatExport');
  expect(second).toEqual(first);
});
