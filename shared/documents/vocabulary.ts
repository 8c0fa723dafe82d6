export const APPLICATION_DOCUMENT_KINDS = ['memorandum', 'offer_letter'] as const;
export const DOCUMENT_KINDS = [...APPLICATION_DOCUMENT_KINDS, 'demand_notice', 'tat_report'] as const;
export const DOCUMENT_STATUSES = ['generating', 'ready', 'failed'] as const;

export type ApplicationDocumentKind = (typeof APPLICATION_DOCUMENT_KINDS)[number];
export type DocumentKind = (typeof DOCUMENT_KINDS)[number];
export type DocumentStatus = (typeof DOCUMENT_STATUSES)[number];
