import { blankFree, type Form } from '@bookkeeping/ledger/proposal/form';
import { type EventStart, searchEventStarts, startEvent } from '@bookkeeping/ledger/template/event-starts';
import type { Template, TemplateGroup } from '@bookkeeping/ledger/template/template';
import { searchTemplates, templateForm } from '@bookkeeping/ledger/template/templates';
import { createDraft } from '@bookkeeping/workflows/drafts/drafts';
import FileCheck from 'lucide-react-native/icons/file-check';
import FileText from 'lucide-react-native/icons/file-text';
import Globe from 'lucide-react-native/icons/globe';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Landmark from 'lucide-react-native/icons/landmark';
import Rows3 from 'lucide-react-native/icons/rows-3';
import Scale from 'lucide-react-native/icons/scale';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import { type ReactElement, useState } from 'react';
import { useBooks, useCompany, useToday } from '../../data/books';
import { useAction } from '../../data/use-action';
import { usePhrase } from '../../language/language';
import type { ScreenProps } from '../../navigation/routes';
import type { Pictogram } from '../../ui/icon';
import { Columns } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { SearchField } from '../../ui/search-field';
import { Section } from '../../ui/section';
import { useStrings } from './strings';

const ICONS: Record<TemplateGroup, Pictogram> = {
  sales: HandCoins,
  owner: Wallet,
  tax: Scale,
  bank: Landmark,
  staff: Users,
  other: FileText,
};

function iconOf({ form }: EventStart): Pictogram {
  if (form.direction === 'purchase') return ShoppingBag;
  return form.treatment ? Globe : form.payer ? FileText : HandCoins;
}

export function NewEntryScreen({ navigation }: ScreenProps<'NewEntry'>): ReactElement {
  const t = useStrings();
  const say = usePhrase();
  const [books, company, today] = [useBooks(), useCompany(), useToday()];
  const [query, setQuery] = useState('');
  const [starts, templates] = [searchEventStarts(query), searchTemplates(company.form, query)];
  const open = (start: Form): void => navigation.navigate('EntryDraft', { draftId: books.host.randomId(), start });
  const review = useAction(async (start: EventStart) =>
    navigation.navigate('Review', { draftId: await createDraft(books, { form: startEvent(start, company, today) }) }),
  );

  const startRows = starts.map((start) => (
    <ListRow key={start.id} icon={iconOf(start)} title={say(start.name)} onPress={() => review.run(start)} />
  ));
  const templateRow = ({ id, group, name }: Template): ReactElement => (
    <ListRow
      key={id}
      icon={ICONS[group]}
      title={say(name)}
      titleLines={2}
      onPress={() => open(templateForm(id, today))}
    />
  );
  const rowsOf = (group: TemplateGroup): ReactElement[] =>
    templates.filter((one) => one.group === group).map(templateRow);
  const section = (group: TemplateGroup): ReactElement => <Section title={t(group)}>{rowsOf(group)}</Section>;
  const searching = query.trim() !== '';
  const invoiceRow = (
    <ListRow icon={FileCheck} title={t('invoicePaid')} onPress={() => navigation.navigate('Invoices')} />
  );
  const other = (
    <Section title={t('other')}>
      {searching ? invoiceRow : rowsOf('other')}
      <ListRow icon={Rows3} title={t('free')} subtitle={t('freeHint')} onPress={() => open(blankFree(today))} />
    </Section>
  );

  return (
    <Screen title={t('newEntry')} width="wide">
      <SearchField label={t('search')} placeholder={t('searchHint')} value={query} onChange={setQuery} />
      {searching ? (
        <Columns
          first={
            starts.length + templates.length === 0 ? (
              <Notice>{t('nothingFound')}</Notice>
            ) : (
              <Section title={t('found')}>
                {startRows}
                {templates.map(templateRow)}
              </Section>
            )
          }
          second={other}
        />
      ) : (
        <Columns
          first={
            <>
              <Section title={t('everyday')}>
                {invoiceRow}
                {startRows}
              </Section>
              {section('owner')}
              {section('tax')}
            </>
          }
          second={
            <>
              {section('bank')}
              {section('staff')}
              {section('sales')}
              {other}
            </>
          }
        />
      )}
    </Screen>
  );
}
