import { defineMessages } from './define';

export const generalMessages = defineMessages({
  wrong_credentials: { en: 'Wrong e-mail or password', es: 'Correo o contraseña incorrectos' },
  too_many_attempts: {
    en: 'Too many failed sign-ins. Try again in {{minutes}} min.',
    es: 'Demasiados intentos fallidos. Inténtelo de nuevo en {{minutes}} min.',
  },
  not_signed_in: { en: 'Sign in to continue', es: 'Inicie sesión para continuar' },
  role_not_allowed: { en: 'Your role does not allow this', es: 'Su rol no permite esta acción' },
  not_found: { en: 'Not found', es: 'No encontrado' },
  stale_version: { en: 'Changed by someone else — reload', es: 'Modificado por otra persona — recargue' },
  id_taken: { en: 'A record with this id already exists', es: 'Ya existe un registro con este identificador' },
  id_repeated: { en: 'Two items have the same id', es: 'Dos elementos tienen el mismo identificador' },
  invalid: { en: 'Some fields need correcting', es: 'Hay campos que corregir' },
  idempotency_key_reused: {
    en: 'This Idempotency-Key was already used for a different request',
    es: 'Esta Idempotency-Key ya se usó en otra solicitud',
  },
  idempotency_key_invalid: {
    en: 'Idempotency-Key must have 1 to 200 characters',
    es: 'Idempotency-Key debe tener de 1 a 200 caracteres',
  },
  body_too_large: { en: 'The request is larger than {{megabytes}} MB', es: 'La solicitud supera los {{megabytes}} MB' },
  body_unreadable: {
    en: 'The request body must be a JSON object in UTF-8',
    es: 'El cuerpo de la solicitud debe ser un objeto JSON en UTF-8',
  },
  request_malformed: { en: 'The request address is malformed', es: 'La dirección de la solicitud no es válida' },
  value_not_storable: {
    en: 'A value is out of range or has characters that cannot be stored',
    es: 'Un valor está fuera de rango o tiene caracteres que no se pueden guardar',
  },
  database_unavailable: {
    en: 'The database is unavailable. Try again shortly.',
    es: 'La base de datos no está disponible. Inténtelo de nuevo en breve.',
  },
  server_error: { en: 'Something went wrong on the server', es: 'Se produjo un error en el servidor' },

  required: { en: 'Required', es: 'Obligatorio' },
  must_be_text: { en: 'Must be text', es: 'Debe ser texto' },
  must_be_number: { en: 'Must be a number', es: 'Debe ser un número' },
  must_be_whole_number: { en: 'Must be a whole number', es: 'Debe ser un número entero' },
  must_be_boolean: { en: 'Must be true or false', es: 'Debe ser verdadero o falso' },
  must_be_list: { en: 'Must be a list', es: 'Debe ser una lista' },
  must_be_object: { en: 'Must be an object', es: 'Debe ser un objeto' },
  must_be_id: { en: 'Must be a UUID', es: 'Debe ser un UUID' },
  must_be_date: { en: 'Must be a real date, as YYYY-MM-DD', es: 'Debe ser una fecha real, como AAAA-MM-DD' },
  must_be_instant: { en: 'Must be a date and time in ISO 8601', es: 'Debe ser una fecha y hora en ISO 8601' },
  must_be_money: {
    en: 'Must be an amount with at most 12 digits and 2 decimals, such as 1200.50',
    es: 'Debe ser un importe de hasta 12 cifras y 2 decimales, como 1200.50',
  },
  must_be_rate: { en: 'Must be a rate with at most 4 decimals', es: 'Debe ser una tasa con 4 decimales como máximo' },
  must_be_positive: { en: 'Must be above 0', es: 'Debe ser mayor que 0' },
  must_not_be_negative: { en: 'Cannot be negative', es: 'No puede ser negativo' },
  not_an_option: { en: 'Not one of the allowed values', es: 'No es uno de los valores permitidos' },
  wrong_format: { en: 'Not in the expected format', es: 'No tiene el formato esperado' },
  too_long: { en: 'Too long', es: 'Demasiado largo' },
  too_short: { en: 'Too short', es: 'Demasiado corto' },
  number_too_large: { en: 'Too large', es: 'Demasiado grande' },
  number_too_small: { en: 'Too small', es: 'Demasiado pequeño' },
  number_unreadable: {
    en: 'Not a number that this field takes. Check the digits and decimals.',
    es: 'Este campo no admite ese número. Revise las cifras y los decimales.',
  },
  number_ambiguous: {
    en: 'This could mean two different numbers. Type it without thousands marks.',
    es: 'Puede significar dos números distintos. Escríbalo sin separador de miles.',
  },
  control_characters: {
    en: 'Contains control characters or broken Unicode',
    es: 'Contiene caracteres de control o Unicode no válido',
  },
  cursor_invalid: { en: 'Not a cursor from this list', es: 'No es un cursor de esta lista' },
  limit_range: { en: 'Must be from 1 to 200', es: 'Debe estar entre 1 y 200' },
});
