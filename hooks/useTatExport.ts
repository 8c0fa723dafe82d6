import { useRef, useState } from 'react';
import { UnreachableError } from '@/lib/api';
import { printTatReport } from '@/lib/documents/printTatReport';
import type { Call } from '@/shared/contract';
import type { DocumentRecord } from '@/shared/contract/documents';
import type { TatQuery } from '@/shared/contract/reports';
import { referenceOf } from '@/shared/documents/rules';
import { newId, useAccount, useCalendar, useOnlineWrite, useToday } from './data';
import { useLanguage } from './useLanguage';

export interface TatExport {
  /** Gives the saved document, or null when `error` says why there is none. */
  run(): Promise<DocumentRecord | null>;
  isPending: boolean;
  error: unknown;
}

export function useTatExport(scope: TatQuery): TatExport {
  const { institution } = useAccount();
  const [language, calendar, today] = [useLanguage(), useCalendar(), useToday()];
  const write = useOnlineWrite('createTatExport');
  const [state, setState] = useState<Omit<TatExport, 'run'>>({ isPending: false, error: null });
  // An export whose reply was lost is sent again as it was, so that it is saved once.
  const unanswered = useRef<{ key: string; call: Promise<Call<'createTatExport'>> } | null>(null);

  async function prepare(): Promise<Call<'createTatExport'>> {
    const id = newId();
    const reference = referenceOf('tat_report', id);
    const issue = {
      reference,
      language,
      calendar,
      today,
      institution: institution.name,
      currency: institution.currency,
    };
    return { body: { ...scope, id, language, pdf: await printTatReport(scope, issue) } };
  }

  async function run(): Promise<DocumentRecord | null> {
    setState({ isPending: true, error: null });
    const key = JSON.stringify([scope, language]);
    const attempt = unanswered.current?.key === key ? unanswered.current : { key, call: prepare() };
    unanswered.current = attempt;
    let wasSent = false;
    try {
      const call = await attempt.call;
      wasSent = true;
      const document = await write.run(call);
      unanswered.current = null;
      setState({ isPending: false, error: null });
      return document;
    } catch (error) {
      if (!(wasSent && error instanceof UnreachableError)) unanswered.current = null;
      setState({ isPending: false, error });
      return null;
    }
  }

  return { ...state, run };
}
