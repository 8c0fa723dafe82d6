import { useState } from 'react';
import { ApiError } from '@/lib/api';
import {
  changedCustomerText,
  customerTextOf,
  readCustomerText,
  type CustomerErrors,
  type CustomerText,
} from '@/lib/forms/customerForm';
import type { Customer } from '@/shared/contract/customerRecord';
import { newId, useOnlineWrite } from './data';
import { useLanguage } from './useLanguage';

export interface CustomerForm {
  text: CustomerText;
  errors: CustomerErrors;
  dirty: boolean;
  isSaving: boolean;
  /** Why the last save failed. */
  failure: Error | null;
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

  // Until the first keystroke the form follows the record, which may have come from the cache.
  const base = editedFrom ?? existing;
  const write = existing ? update : create;
  const original = customerTextOf(base, language);
  const text = { ...original, ...edits };
  const current = write.error instanceof ApiError && write.error.code === 'stale_version' && write.error.current;

  function change(edit: Partial<CustomerText>): void {
    setEditedFrom(base);
    setEdits((before) => ({ ...before, ...edit }));
    setErrors((before) => Object.fromEntries(Object.entries(before).filter(([field]) => !(field in edit))));
  }

  async function save(): Promise<Customer | null> {
    const reading = readCustomerText(text, language);
    setErrors(reading.ok ? {} : reading.errors);
    if (!reading.ok) return null;
    try {
      return await (base
        ? update.run({ id: base.id, body: { ...reading.fields, version: base.version } })
        : create.run({ body: { ...reading.fields, id } }));
    } catch (error) {
      if (error instanceof ApiError) setErrors(error.fieldCodes ?? {});
      return null;
    }
  }

  function reload(): void {
    setEdits(changedCustomerText(original, text));
    setEditedFrom(current as Customer);
    write.reset();
  }

  const refusedByField = write.error instanceof ApiError && write.error.code === 'invalid';
  return {
    text,
    errors,
    dirty: Object.keys(changedCustomerText(original, text)).length > 0,
    isSaving: write.isPending,
    failure: refusedByField ? null : write.error,
    change,
    save,
    reload: current ? reload : null,
  };
}
