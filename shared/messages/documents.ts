import { defineMessages } from './define';

export const documentMessages = defineMessages({
  memorandum_needs_submission: {
    en: 'A memorandum needs an application that has been submitted',
    es: 'El memorando requiere una solicitud que se haya enviado',
  },
  offer_needs_approval: {
    en: 'An offer letter needs an approved application',
    es: 'La carta de oferta requiere una solicitud aprobada',
  },
  letter_needs_notice: {
    en: 'Only a notice that has not been cancelled has a letter',
    es: 'Solo un aviso que no se haya cancelado tiene carta',
  },
  letter_needs_arrears: {
    en: 'This loan is not overdue, so there is nothing to ask for',
    es: 'Este préstamo no está en mora, así que no hay nada que reclamar',
  },
  letter_pay_by_passed: {
    en: 'The pay-by date has passed. Change it, or add a new notice.',
    es: 'La fecha límite de pago ya pasó. Cámbiela o añada otro aviso.',
  },
  letter_text_unusable: {
    en: 'The lender’s letter text cannot be used. Ask the administrator to check LETTER_TEXT_FILE.',
    es: 'No se puede usar el texto de las cartas. Pida al administrador que revise LETTER_TEXT_FILE.',
  },

  document_not_ready: { en: 'The document is not ready', es: 'El documento no está listo' },
  document_not_failed: {
    en: 'Only a failed document can be retried',
    es: 'Solo se puede reintentar un documento fallido',
  },
  document_not_drawn: {
    en: 'The server could not produce the file',
    es: 'El servidor no pudo generar el archivo',
  },
  document_font_missing: {
    en: 'No font on the server has “{{character}}” ({{unicode}}). Ask the administrator to add one, then retry.',
    es: 'Ninguna fuente del servidor tiene «{{character}}» ({{unicode}}). Pida al administrador que añada una y reintente.',
  },
  document_font_unreadable: {
    en: 'The server’s font file {{file}} cannot be read. Ask the administrator to replace it, then retry.',
    es: 'No se puede leer la fuente {{file}} del servidor. Pida al administrador que la reemplace y reintente.',
  },

  range_reversed: { en: 'Cannot be before the start date', es: 'No puede ser anterior a la fecha inicial' },
  must_be_pdf: { en: 'Must be a whole PDF file, in base64', es: 'Debe ser un archivo PDF completo, en base64' },
});
