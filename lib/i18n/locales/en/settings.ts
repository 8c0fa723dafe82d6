export const settings = {
  role: 'Role',
  approvalLimit: 'Approval limit',
  branch: 'Branch',
  institution: 'Institution',
  timeZone: 'Time zone',
  language: 'Language',
  languageNote: 'It also sets how you type numbers, and the language of new documents. Spanish is model-translated.',
  languageNotKept: 'The choice could not be saved on this device. It lasts until you close the app.',
};
