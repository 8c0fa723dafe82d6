import type { home as english } from '../en/home';

export const home: typeof english = {
  greeting: {
    morning: 'Buenos días, {{name}}',
    afternoon: 'Buenas tardes, {{name}}',
    evening: 'Buenas noches, {{name}}',
  },
  counters: {
    my_drafts: 'Mis borradores',
    my_returned: 'Mis solicitudes devueltas',
    my_submitted: 'En aprobación',
    my_approved: 'Listas para desembolsar',
    awaiting_my_approval: 'Pendientes de mi aprobación',
    my_overdue_loans: 'Préstamos en mora a mi cargo',
  },
  needsYou: 'Requiere su atención',
  nothingYet: 'Aún no hay nada — cree un cliente',
  officersCreate: 'Un oficial de crédito añade el primero.',
  caughtUp: 'No tiene nada pendiente',
};
