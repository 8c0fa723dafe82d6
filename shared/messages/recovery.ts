import type { ActionResult } from '../recovery/vocabulary';
import { defineMessages, type Language } from './define';

export const recoveryMessages = defineMessages({
  loan_not_overdue: {
    en: 'Recovery actions can be added only to overdue active loans',
    es: 'Solo se pueden añadir gestiones de cobro a préstamos activos en mora',
  },
  loan_not_assignable: { en: 'Only an active loan can be assigned', es: 'Solo se puede asignar un préstamo activo' },
  loan_assignee_changed: {
    en: 'This loan has been assigned to someone else meanwhile',
    es: 'Este préstamo ya se ha asignado a otra persona',
  },
  assignee_not_recovery: { en: 'Choose a recovery officer', es: 'Elija un gestor de cobro' },
  action_already_executed: { en: 'This action has already been executed', es: 'Esta gestión ya se ha realizado' },
  action_already_cancelled: { en: 'This action has been cancelled', es: 'Esta gestión se ha cancelado' },
  executed_field_locked: {
    en: 'Only the notes and outcome of an executed action can be corrected',
    es: 'De una gestión realizada solo se pueden corregir las notas y el resultado',
  },
  outcome_required: { en: 'Choose a result or describe the outcome', es: 'Elija un resultado o describa lo ocurrido' },
  result_not_for_type: {
    en: 'This result does not fit this type of action',
    es: 'Este resultado no corresponde a este tipo de gestión',
  },
  executed_in_future: { en: 'The time cannot be in the future', es: 'La hora no puede ser futura' },
  executed_too_long_ago: {
    en: 'The time can be at most 30 days back',
    es: 'La hora puede ser como máximo de hace 30 días',
  },
  promise_required: { en: 'Give the promised amount and date', es: 'Indique el importe y la fecha prometidos' },
  promise_date_past: { en: 'The promised date has already passed', es: 'La fecha prometida ya ha pasado' },
  promise_date_too_far: {
    en: 'A promise can be at most 30 days ahead',
    es: 'Una promesa puede ser como máximo a 30 días',
  },
});

/** The name of each result. The English one is stored as the outcome when none is typed. */
export const resultLabels: Record<Language, Record<ActionResult, string>> = {
  en: {
    promise_to_pay: 'Promise to pay',
    no_answer: 'No answer',
    call_back: 'Call back',
    says_paid: 'Says paid',
    refuses: 'Refuses',
    hardship: 'Hardship',
    dispute: 'Dispute',
    wrong_number: 'Wrong number',
    not_at_home: 'Not at home',
    address_not_found: 'Address not found',
    deceased: 'Deceased',
    delivered: 'Delivered',
    not_delivered: 'Not delivered',
    agreed: 'Agreed',
    declined: 'Declined',
    referred: 'Referred to counsel',
    filed: 'Case filed',
    heard: 'Hearing held',
    judgment: 'Judgment given',
    enforcement: 'In enforcement',
    discontinued: 'Discontinued',
  },
  es: {
    promise_to_pay: 'Promesa de pago',
    no_answer: 'No contesta',
    call_back: 'Volver a llamar',
    says_paid: 'Dice que pagó',
    refuses: 'Se niega',
    hardship: 'Dificultad económica',
    dispute: 'Discute la deuda',
    wrong_number: 'Número equivocado',
    not_at_home: 'No está en casa',
    address_not_found: 'Dirección no encontrada',
    deceased: 'Fallecido',
    delivered: 'Entregado',
    not_delivered: 'No entregado',
    agreed: 'Aceptada',
    declined: 'Rechazada',
    referred: 'Remitido al abogado',
    filed: 'Demanda presentada',
    heard: 'Audiencia celebrada',
    judgment: 'Sentencia dictada',
    enforcement: 'En ejecución',
    discontinued: 'Desistido',
  },
};
