import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { usePhrase } from '../language/language';
import { Notice } from '../ui/notice';
import { Loading } from '../ui/progress';
import { explain } from './failure';

interface LoadedProps<Value> {
  readonly query: UseQueryResult<Value>;
  readonly children: (value: Value) => ReactNode;
}

/** Shows a query's answer, the wait for it, or the sentence of its refusal. */
export function Loaded<Value>({ query, children }: LoadedProps<Value>): ReactNode {
  const say = usePhrase();
  if (query.error) return <Notice kind="fault">{say(explain(query.error))}</Notice>;
  return query.data === undefined ? <Loading /> : children(query.data);
}
