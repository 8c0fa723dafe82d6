export const home = {
  greeting: {
    morning: 'Good morning, {{name}}',
    afternoon: 'Good afternoon, {{name}}',
    evening: 'Good evening, {{name}}',
  },
  counters: {
    my_drafts: 'My drafts',
    my_returned: 'My returned applications',
    my_submitted: 'With approvers',
    my_approved: 'Ready to disburse',
    awaiting_my_approval: 'Awaiting my approval',
    my_overdue_loans: 'Overdue loans assigned to me',
  },
  needsYou: 'Needs you',
  nothingYet: 'Nothing here yet — create a customer',
  officersCreate: 'A loan officer adds the first one.',
  caughtUp: 'Nothing is waiting for you',
};
