export const documents = {
  title: 'Documents',
  needsConnection: 'Generating a document needs a connection',
  kinds: {
    memorandum: 'Credit memorandum',
    offer_letter: 'Offer letter',
    demand_notice: 'Notice letter',
    tat_report: 'TAT report',
  },
  statuses: { generating: 'Generating…', ready: 'Ready', failed: 'Failed' },
  generate: {
    memorandum: 'Generate memorandum',
    offer_letter: 'Generate offer letter',
    demand_notice: 'Generate letter',
  },
  empty: {
    customer: 'No documents yet. They are generated from an application or a notice.',
    application: 'No documents yet.',
    draft: 'No documents yet. A memorandum can be generated once this is submitted.',
  },
  letter: {
    empty: 'No letter yet. It lists the missed installments as of the day it is generated.',
    unavailable: 'Past letters are not available offline.',
    waitingToSync: 'This notice has to sync first',
  },
  viewer: {
    title: 'Document',
    pages: 'Pages of the document',
    share: 'Share',
    download: 'Download',
    generating: 'It will open here when it is ready.',
    notGenerated: 'This document could not be generated',
    failed: 'This document could not be opened',
    notKept: 'It could not be saved on this device, so it will not open offline.',
    noViewer: 'Expo Go has no PDF viewer',
    noViewerText: 'Tap Share to open the document in another app.',
  },
};
