import type { ReactElement } from 'react';
import { Button } from './button';
import { Sheet } from './sheet';
import { createStore, useStore } from './store';
import { useCommonStrings } from './strings';
import { Text } from './text';

interface Question {
  readonly title: string;
  readonly message?: string;
  /** The verb on the button, never just "OK". */
  readonly action: string;
  readonly cancel?: string;
  readonly danger?: boolean;
}

const pending = createStore<(Question & { resolve(yes: boolean): void }) | undefined>(undefined);

/** Asks in a dialog. Closing it means no. */
export function confirm(question: Question): Promise<boolean> {
  pending.get()?.resolve(false);
  return new Promise((resolve) => pending.set({ ...question, resolve }));
}

function answer(yes: boolean): void {
  pending.get()?.resolve(yes);
  pending.set(undefined);
}

export function ConfirmDialog(): ReactElement | null {
  const t = useCommonStrings();
  const question = useStore(pending);
  if (!question) return null;
  return (
    <Sheet
      open
      hostsOverlays={false}
      title={question.title}
      onClose={() => answer(false)}
      footer={
        <>
          <Button kind={question.danger ? 'danger' : 'go'} label={question.action} onPress={() => answer(true)} />
          <Button label={question.cancel ?? t('cancel')} onPress={() => answer(false)} />
        </>
      }
    >
      {question.message ? <Text>{question.message}</Text> : null}
    </Sheet>
  );
}
