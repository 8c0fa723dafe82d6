import { useState } from 'react';
import { ApiError } from '@/lib/api';
import {
  changedCustomerText,
  customerTextOf,
  readCustomerText,
  type CustomerErrors,
  type CustomerText,
} from '@/lib/forms/customerForm';
import type { Customer, CustomerFields } from '@/shared/contract/customerRecord';
import { newId, useOnlineWrite } from './data';
import { useLanguage } from './useLanguage';

export interface CustomerForm {
  text: CustomerText;
  errors: CustomerErrors;
  dirty: boolean;
  isSaving: boolean;
  /** Why the last save failed. */
  failure: unknown;
  change(edit: Partial<CustomerText>): void;
  /** Resolves to null when the form or the server refused it. */
  save(): Promise<Customer | null>;
  /** Set after a conflict. It takes in the other person's changes and keeps the user's on top. */
  reload: (() => void) | null;
}

/** The form for a new customer, or for editing `existing`. */
export function useCustomerForm(existing?: Customer): CustomerForm {
  const language = useLanguage();
  const create = useOnlineWrite('createCustomer');
  const update = useOnlineWrite('updateCustomer');
  const [id] = useState(newId);
  const [editedFrom, setEditedFrom] = useState<Customer>();
  const [edits, setEdits] = useState<Partial<CustomerText>>({});
  const [errors, setErrors] = useState<CustomerErrors>({});
  const [failure, setFailure] = useState<unknown>(null);

  // Until the first keystroke the form follows the record, which may have come from the cache.
  const base = editedFrom ?? existing;
  const original = customerTextOf(base, language);
  const text = { ...original, ...edits };
  const current = failure instanceof ApiError && failure.code === 'stale_version' && failure.current;

  function change(edit: Partial<CustomerText>): void {
    setEditedFrom(base);
    setEdits((before) => ({ ...before, ...edit }));
    setErrors((before) => Object.fromEntries(Object.entries(before).filter(([field]) => !(field in edit))));
  }

  async function send(fields: CustomerFields): Promise<Customer> {
    if (base) return update.run({ id: base.id, body: { ...fields, version: base.version } });
    return create.run({ body: { ...fields, id } }).catch((error: unknown) => {
      // An earlier try was saved though its reply was lost, and the form has been changed since.
      if (!(error instanceof ApiError && error.code === 'id_taken')) throw error;
      return update.run({ id, body: { ...fields, version: (error.current as Customer).version } });
    });
  }

  async function save(): Promise<Customer | null> {
    const reading = readCustomerText(text, language);
    setErrors(reading.ok ? {} : reading.errors);
    setFailure(null);
    if (!reading.ok) return null;
    try {
      return await send(reading.fields);
    } catch (error) {
      setFailure(error);
      if (error instanceof ApiError) setErrors(error.fieldCodes);
      return null;
    }
  }

  function reload(): void {
    setEdits(changedCustomerText(original, text));
    setEditedFrom(current as Customer);
    setFailure(null);
  }

  const refusedByField = failure instanceof ApiError && failure.code === 'invalid';
  return {
    text,
    errors,
    dirty: Object.keys(changedCustomerText(original, text)).length > 0,
    isSaving: create.isPending || update.isPending,
    failure: refusedByField ? null : failure,
    change,
    save,
    reload: current ? reload : null,
  };
}
