import { applicationLabels } from '../applications/labels';
import type { Block, DocumentContent } from './content';
import { formatsOf, type Issue } from './formats';

export const NOTHING = '—';

const en = {
  page: 'Page {page} of {pages}',
  reference: (reference: string): string => `Reference ${reference}`,
  dear: (name: string): string => `Dear ${name},`,
  signedFor: (institution: string): string => `For ${institution}`,
  months: (count: number): string => (count === 1 ? '1 month' : `${count} months`),
  yearly: (rate: string): string => `${rate} a year`,
  products: applicationLabels.en.products,
  collateralTypes: applicationLabels.en.collateralTypes,
  application: 'Application',
  customerNumber: 'Customer number',
  nationalId: 'National ID',
  product: 'Product',
  amount: 'Amount',
  rate: 'Interest rate',
  term: 'Term',
  terms: 'Terms',
  installment: 'Monthly installment',
  lastInstallment: 'Last installment',
  totalInterest: 'Total interest',
  totalRepayable: 'Total repayable',
  type: 'Type',
  description: 'Description',
  value: 'Value',
  total: 'Total',
  seq: 'No.',
  dueDate: 'Due date',
  installmentColumn: 'Installment',
};

// The Spanish in this folder is model-translated.
const es: typeof en = {
  page: 'Página {page} de {pages}',
  reference: (reference) => `Referencia ${reference}`,
  dear: (name) => `A la atención de ${name}:`,
  signedFor: (institution) => `Por ${institution}`,
  months: (count) => (count === 1 ? '1 mes' : `${count} meses`),
  yearly: (rate) => `${rate} anual`,
  products: applicationLabels.es.products,
  collateralTypes: applicationLabels.es.collateralTypes,
  application: 'Solicitud',
  customerNumber: 'Número de cliente',
  nationalId: 'Documento de identidad',
  product: 'Producto',
  amount: 'Importe',
  rate: 'Tasa de interés',
  term: 'Plazo',
  terms: 'Condiciones',
  installment: 'Cuota mensual',
  lastInstallment: 'Última cuota',
  totalInterest: 'Intereses totales',
  totalRepayable: 'Total a pagar',
  type: 'Tipo',
  description: 'Descripción',
  value: 'Valor',
  total: 'Total',
  seq: 'N.º',
  dueDate: 'Vencimiento',
  installmentColumn: 'Cuota',
};

/** Words that several kinds of document use. */
export const commonWords = { en, es };

/** Puts the letterhead that every document has around its blocks. */
export function contentOf<B extends Block>(issue: Issue, title: string, blocks: B[]): DocumentContent<B> {
  const words = commonWords[issue.language];
  return {
    language: issue.language,
    institution: issue.institution,
    title,
    reference: words.reference(issue.reference),
    date: formatsOf(issue).date(issue.today),
    pageLabel: words.page,
    blocks,
  };
}
