import type { Books } from '@bookkeeping/books/books';
import { getVerifications, listVerifications } from '@bookkeeping/books/queries/verifications';
import type { Verification } from '@bookkeeping/ledger/entry/posting';
import { yearName } from '@bookkeeping/ledger/fiscal-year';
import type { ReactElement } from 'react';
import { useNavigate } from '../../navigation/routes';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { useStrings } from './strings';

export interface Link {
  readonly relation: 'reverses' | 'corrects' | 'reversedBy' | 'replacedBy';
  readonly other: Verification;
}

/** Both what a verification corrects and what corrects it (BFL 5:5). */
export async function linksOf(books: Books, { id, reverses, corrects }: Verification): Promise<Link[]> {
  const [earlier, later] = await Promise.all([
    getVerifications(
      books,
      [reverses, corrects].filter((other) => other !== undefined),
    ),
    listVerifications(books, { correctionsOf: id }, { order: 'posted' }),
  ]);
  return [
    ...earlier.map((other): Link => ({ other, relation: other.id === reverses ? 'reverses' : 'corrects' })),
    ...later.map((other): Link => ({ other, relation: other.reverses === id ? 'reversedBy' : 'replacedBy' })),
  ];
}

export function Corrections({
  of,
  links,
}: {
  readonly of: Verification;
  readonly links: readonly Link[];
}): ReactElement | null {
  const t = useStrings();
  const navigation = useNavigate();
  if (links.length === 0) return null;
  return (
    <Section title={t('corrections')}>
      {links.map(({ relation, other }) => (
        <ListRow
          key={other.id}
          plate={other.label}
          title={t(relation, {
            label: other.year.start === of.year.start ? other.label : `${other.label} (${yearName(other.year)})`,
          })}
          subtitle={`${other.date} · ${other.text}`}
          onPress={() => navigation.push('Verification', { id: other.id })}
        />
      ))}
    </Section>
  );
}
