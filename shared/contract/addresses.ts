import type { Address } from './endpoint';

/** Where each endpoint is and who may call it. It stands apart from the schemas, so that the app starts without zod. */
export const addresses = {
  getHealth: { method: 'GET', path: '/health', access: 'public' },
  getOpenApi: { method: 'GET', path: '/openapi.json', access: 'public' },
  signIn: { method: 'POST', path: '/auth/sign-in', access: 'public' },
  signOut: { method: 'POST', path: '/auth/sign-out', access: 'staff' },
  getMe: { method: 'GET', path: '/me', access: 'staff' },
  listUsers: { method: 'GET', path: '/users', access: 'staff' },

  getHome: { method: 'GET', path: '/home', access: 'staff' },

  listCustomers: { method: 'GET', path: '/customers', access: 'staff' },
  createCustomer: { method: 'POST', path: '/customers', access: ['officer'] },
  getCustomer: { method: 'GET', path: '/customers/:id', access: 'staff' },
  updateCustomer: { method: 'PUT', path: '/customers/:id', access: ['officer'] },

  listApplications: { method: 'GET', path: '/applications', access: 'staff' },
  listApprovalQueue: { method: 'GET', path: '/approvals/queue', access: ['approver'] },
  createApplication: { method: 'POST', path: '/applications', access: ['officer'] },
  getApplication: { method: 'GET', path: '/applications/:id', access: 'staff' },
  updateApplication: { method: 'PUT', path: '/applications/:id', access: 'staff' },
  listSteps: { method: 'GET', path: '/applications/:id/steps', access: 'staff' },
  listCollateral: { method: 'GET', path: '/applications/:id/collateral', access: 'staff' },
  submitApplication: { method: 'POST', path: '/applications/:id/submit', access: 'staff' },
  approveApplication: { method: 'POST', path: '/applications/:id/approve', access: ['approver'] },
  rejectApplication: { method: 'POST', path: '/applications/:id/reject', access: ['approver'] },
  returnApplication: { method: 'POST', path: '/applications/:id/return', access: ['approver'] },
  withdrawApplication: { method: 'POST', path: '/applications/:id/withdraw', access: 'staff' },
  disburseApplication: { method: 'POST', path: '/applications/:id/disburse', access: 'staff' },

  listLoans: { method: 'GET', path: '/loans', access: 'staff' },
  getLoan: { method: 'GET', path: '/loans/:id', access: 'staff' },
  listInstallments: { method: 'GET', path: '/loans/:id/installments', access: 'staff' },
  recordPayment: { method: 'POST', path: '/loans/:id/payments', access: ['officer'] },
  reversePayment: { method: 'POST', path: '/payments/:id/reverse', access: ['officer'] },

  getWorklist: { method: 'GET', path: '/recovery/worklist', access: ['recovery'] },
  assignLoan: { method: 'POST', path: '/loans/:id/assign', access: ['recovery'] },
  listRecoveryActions: { method: 'GET', path: '/loans/:id/recovery-actions', access: 'staff' },
  addRecoveryAction: { method: 'POST', path: '/loans/:id/recovery-actions', access: ['recovery'] },
  getRecoveryAction: { method: 'GET', path: '/recovery-actions/:id', access: 'staff' },
  editRecoveryAction: { method: 'PUT', path: '/recovery-actions/:id', access: ['recovery'] },
  executeRecoveryAction: { method: 'POST', path: '/recovery-actions/:id/execute', access: ['recovery'] },
  cancelRecoveryAction: { method: 'POST', path: '/recovery-actions/:id/cancel', access: ['recovery'] },

  listApplicationDocuments: { method: 'GET', path: '/applications/:id/documents', access: 'staff' },
  createApplicationDocument: { method: 'POST', path: '/applications/:id/documents', access: ['officer', 'approver'] },
  listNoticeLetters: { method: 'GET', path: '/recovery-actions/:id/documents', access: 'staff' },
  createNoticeLetter: { method: 'POST', path: '/recovery-actions/:id/documents', access: ['recovery'] },
  getDocument: { method: 'GET', path: '/documents/:id', access: 'staff' },
  getDocumentFile: { method: 'GET', path: '/documents/:id/file', access: 'staff', produces: 'application/pdf' },
  retryDocument: { method: 'POST', path: '/documents/:id/retry', access: 'staff' },

  getTatReport: { method: 'GET', path: '/reports/tat', access: ['approver'] },
  listTatExports: { method: 'GET', path: '/reports/tat/documents', access: ['approver'] },
  createTatExport: { method: 'POST', path: '/reports/tat/documents', access: ['approver'] },

  syncWorkingSet: { method: 'POST', path: '/sync/working-set', access: 'staff' },
} as const satisfies Record<string, Address>;
