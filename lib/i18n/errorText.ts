import { t } from 'i18next';
import { ApiError, UnreachableError } from '@/lib/api';
import { StorageError } from '@/lib/offline/errors';
import { formatDecimal } from '@/shared/amountText';
import { isMessageCode, type MessageParams } from '@/shared/messages';
import { Problem } from '@/shared/problem';
import { currentLanguage } from '.';

const MONEY = /^\d+\.\d\d$/;

/** Undefined without a code, so that it can feed a field's `error` directly. */
export function messageText(code: string | null | undefined, params: MessageParams = {}): string | undefined {
  if (!code) return undefined;
  const shown = Object.entries(params).map(([name, value]) => [
    name,
    MONEY.test(String(value)) ? formatDecimal(value, currentLanguage()) : value,
  ]);
  return t(isMessageCode(code) ? code : 'wrong_format', { ns: 'errors', replace: Object.fromEntries(shown) });
}

/** A refusal of fields is told by what is wrong with them, which says more than that some are wrong. */
function refusalText(code: string, fields: Record<string, string> = {}, params?: MessageParams): string {
  const faults = code === 'invalid' ? [...new Set(Object.values(fields))] : [];
  return (faults.length > 0 ? faults : [code]).map((fault) => messageText(fault, params)).join('\n');
}

export function errorText(error: unknown): string {
  if (error instanceof UnreachableError) return t(error.timedOut ? 'timedOut' : 'noConnection');
  if (error instanceof StorageError) return t(`storage.${error.code}`, { ns: 'sync' });
  if (error instanceof Problem) return refusalText(error.code, error.details.fields, error.details.params);
  if (!(error instanceof ApiError)) return t('unexpected');
  // A newer server may know codes that this app does not.
  return isMessageCode(error.code) ? refusalText(error.code, error.fieldCodes, error.params) : error.message;
}
