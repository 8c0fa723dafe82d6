import type { Call } from '@/shared/contract';
import type { Role } from '@/shared/contract/endpoint';

// Everyone and everything here is made up. The phone numbers are from the range kept for fiction.

export const STAFF = {
  amina: { full_name: 'Amina Yusuf', role: 'officer', approval_limit: '0.00' },
  peter: { full_name: 'Peter Lang', role: 'approver', approval_limit: '500000.00' },
  grace: { full_name: 'Grace Mwangi', role: 'approver', approval_limit: '5000000.00' },
  ines: { full_name: 'Inés Duarte', role: 'approver', approval_limit: '50000000.00' },
  viktor: { full_name: 'Viktor Hale', role: 'approver', approval_limit: '50000000.00' },
  rita: { full_name: 'Rita Okafor', role: 'recovery', approval_limit: '0.00' },
  samuel: { full_name: 'Samuel Reyes', role: 'recovery', approval_limit: '0.00' },
} as const satisfies Record<string, { full_name: string; role: Role; approval_limit: string }>;
export type StaffName = keyof typeof STAFF;

export const emailOf = (name: StaffName): string => `${name}@demo.example`;

const STREETS = ['Sample Street', 'Example Road', 'Specimen Lane', 'Demo Avenue'];
const SECTORS = ['retail', 'agriculture', 'transport', 'services', 'manufacturing', 'construction'];

export interface Borrower {
  name: string;
  isBusiness?: boolean;
  income: number;
  grade: number;
}

export function customerFields(borrower: Borrower, serial: number): Call<'createCustomer'>['body'] {
  return {
    name: borrower.name,
    type: borrower.isBusiness ? 'business' : 'individual',
    national_id: `DEMO-${String(serial).padStart(4, '0')}`,
    phone: `+1 202 555 01${String(serial).padStart(2, '0')}`,
    address: `${serial} ${STREETS[serial % STREETS.length]}, Demoville`,
    sector: SECTORS[serial % SECTORS.length],
    monthly_income: borrower.income,
    risk_grade: borrower.grade,
  };
}
