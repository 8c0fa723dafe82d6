import { defineMessages } from './define';

export const lendingMessages = defineMessages({
  national_id_taken: { en: 'National ID already exists', es: 'El documento de identidad ya existe' },
  risk_grade_range: { en: 'Risk grade must be from 1 to 10', es: 'El grado de riesgo debe estar entre 1 y 10' },
  customer_unknown: { en: 'No such customer', es: 'El cliente no existe' },
  currency_mismatch: { en: 'This lender works in {{currency}} only', es: 'Esta entidad solo opera en {{currency}}' },

  amount_range: {
    en: 'Amount must be above 0 and at most 50,000,000',
    es: 'El importe debe ser mayor que 0 y como máximo 50.000.000',
  },
  term_range: { en: 'Term must be 1 to 360 months', es: 'El plazo debe ser de 1 a 360 meses' },
  rate_range: { en: 'Rate must be from 0 to 100', es: 'La tasa debe estar entre 0 y 100' },
  purpose_length: {
    en: 'Purpose must have 10 to 500 characters',
    es: 'La finalidad debe tener de 10 a 500 caracteres',
  },
  mortgage_needs_property: {
    en: 'A mortgage needs at least one property as collateral',
    es: 'Una hipoteca necesita al menos un inmueble como garantía',
  },
  collateral_value_missing: {
    en: 'Every collateral needs a value above 0',
    es: 'Cada garantía necesita un valor mayor que 0',
  },
  comment_required: { en: 'A comment is required', es: 'El comentario es obligatorio' },
  wrong_state: {
    en: 'The application’s status does not allow this',
    es: 'El estado de la solicitud no permite esta acción',
  },
  not_owner: {
    en: 'Only the application’s owner can do this',
    es: 'Solo el responsable de la solicitud puede hacerlo',
  },
  own_application: {
    en: 'You cannot decide an application that you own or have owned',
    es: 'No puede decidir una solicitud de la que es o fue responsable',
  },
  over_limit: { en: 'The amount is above your approval limit', es: 'El importe supera su límite de aprobación' },
  already_acted: {
    en: 'You have already approved this submission. The next level needs another approver.',
    es: 'Ya aprobó este envío. El siguiente nivel necesita otro aprobador.',
  },
  disbursement_date_range: {
    en: 'The date must be from the day of approval to today',
    es: 'La fecha debe estar entre el día de la aprobación y hoy',
  },

  loan_not_active: { en: 'The loan is not active', es: 'El préstamo no está activo' },
  loan_settled: {
    en: 'The loan is settled in full. Reverse the settlement first.',
    es: 'El préstamo está liquidado. Anule primero la liquidación.',
  },
  payment_too_large: {
    en: 'More than the {{remaining}} left on the schedule',
    es: 'Supera los {{remaining}} que quedan por pagar',
  },
  payment_in_future: { en: 'The date cannot be in the future', es: 'La fecha no puede ser futura' },
  payment_before_disbursement: {
    en: 'The date cannot be before disbursement',
    es: 'La fecha no puede ser anterior al desembolso',
  },
  settlement_amount_differs: {
    en: 'Settling in full on this date costs {{cost}}',
    es: 'Liquidar el préstamo en esta fecha cuesta {{cost}}',
  },
  settlement_before_payment: {
    en: 'A settlement cannot be dated before another payment',
    es: 'Una liquidación no puede ser anterior a otro pago',
  },
  reference_taken: {
    en: 'This loan already has a payment with this reference',
    es: 'Este préstamo ya tiene un pago con esta referencia',
  },
  payment_already_reversed: { en: 'The payment is already reversed', es: 'El pago ya está anulado' },
});
