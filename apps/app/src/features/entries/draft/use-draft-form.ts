import type { Form } from '@bookkeeping/ledger/proposal/form';
import { createDraft, leaveDraft, typeInDraft } from '@bookkeeping/workflows/drafts/drafts';
import { useEffect, useRef, useState } from 'react';
import { useBooks } from '../../../data/books';
import { explain, logFailure } from '../../../data/failure';
import { currentLanguage } from '../../../language/language';
import { toast } from '../../../ui/toast';

interface DraftForm {
  readonly form: Form;
  change(form: Form): void;
  /** Resolves once the draft is in the books' list. */
  ensureStored(): Promise<unknown>;
}

function showFailure(failure: unknown): void {
  logFailure(failure);
  toast(explain(failure)[currentLanguage()], { kind: 'fault' });
}

/** Saves each keystroke, and records the draft when the screen is left. A form that is only looked at leaves none. */
export function useDraftForm(id: string, first: Form, stored: boolean): DraftForm {
  const books = useBooks();
  const [form, setForm] = useState(first);
  const creation = useRef<Promise<unknown>>(stored ? Promise.resolve() : undefined);

  function store(initial: Form): Promise<unknown> {
    creation.current ??= createDraft(books, { id, form: initial }).catch((failure: unknown) => {
      creation.current = undefined;
      throw failure;
    });
    return creation.current;
  }

  useEffect(() => () => void creation.current?.then(() => leaveDraft(books, id)).catch(showFailure), [books, id]);

  return {
    form,
    change(next) {
      setForm(next);
      store(next)
        .then(() => typeInDraft(books, id, next))
        .catch(showFailure);
    },
    ensureStored: () => store(form),
  };
}
