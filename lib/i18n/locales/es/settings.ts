import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  role: 'Rol',
  approvalLimit: 'Límite de aprobación',
  branch: 'Sucursal',
  institution: 'Institución',
  timeZone: 'Zona horaria',
  language: 'Idioma',
  languageNote:
    'También fija cómo se escriben los números y el idioma de los documentos nuevos. El español lo tradujo un modelo de IA.',
  languageNotKept: 'No se pudo guardar la elección en este dispositivo. Durará hasta que cierre la aplicación.',
};
