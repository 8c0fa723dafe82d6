import type { Language } from '../messages/define';
import type { ApplicationStatus, CollateralType, Product } from './vocabulary';

interface Labels {
  products: Record<Product, string>;
  collateralTypes: Record<CollateralType, string>;
  statuses: Record<ApplicationStatus, string>;
}

/** As both the screens and the documents write them. The Spanish is model-translated. */
export const applicationLabels: Record<Language, Labels> = {
  en: {
    products: { term_loan: 'Term loan', overdraft: 'Overdraft', mortgage: 'Mortgage' },
    collateralTypes: { property: 'Property', vehicle: 'Vehicle', deposit: 'Deposit', guarantee: 'Guarantee' },
    statuses: {
      draft: 'Draft',
      submitted: 'Submitted',
      returned: 'Returned',
      approved: 'Approved',
      rejected: 'Rejected',
      withdrawn: 'Withdrawn',
      disbursed: 'Disbursed',
    },
  },
  es: {
    products: { term_loan: 'Préstamo a plazo', overdraft: 'Sobregiro', mortgage: 'Hipoteca' },
    collateralTypes: { property: 'Inmueble', vehicle: 'Vehículo', deposit: 'Depósito', guarantee: 'Aval' },
    statuses: {
      draft: 'Borrador',
      submitted: 'Enviada',
      returned: 'Devuelta',
      approved: 'Aprobada',
      rejected: 'Rechazada',
      withdrawn: 'Retirada',
      disbursed: 'Desembolsada',
    },
  },
};
