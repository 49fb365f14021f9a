import { getVerification } from '@bookkeeping/books/queries/verifications';
import { postingAmount, type Verification } from '@bookkeeping/ledger/entry/posting';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useChart } from '../../data/books';
import { useBooksQuery } from '../../data/use-books-query';
import { useDateWords } from '../../language/dates';
import { Slot, useParts } from '../../navigation/registry';
import { openTab, type ScreenProps } from '../../navigation/routes';
import { Amount } from '../../ui/amount';
import { ButtonRow } from '../../ui/button';
import { Empty } from '../../ui/empty';
import { Columns, Fill, Inline, useLayout } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Plate } from '../../ui/plate';
import { Loading } from '../../ui/progress';
import { RowsTable } from '../../ui/rows-table';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Sign } from '../../ui/sign';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { Corrections, linksOf } from './corrections';
import { Documents } from './documents';
import { Facts } from './facts';
import { useStrings } from './strings';

function NumberSign({ verification }: { readonly verification: Verification }): ReactElement {
  const words = useDateWords();
  return (
    <Sign style={{ gap: space.l }}>
      <Inline gap="l" wrap>
        <Plate size="large" tone="sign">
          {verification.label}
        </Plate>
        <Fill min={160}>
          <Text variant="heading" selectable>
            {verification.text}
          </Text>
          <Text tone="muted">{words.long(verification.date)}</Text>
        </Fill>
      </Inline>
      <Amount variant="display" ore={postingAmount(verification)} currency="SEK" />
    </Sign>
  );
}

function Detail({ verification }: { readonly verification: Verification }): ReactElement {
  const t = useStrings();
  const chart = useChart();
  const hasActions = useParts('verificationActions').length > 0;
  const { data: links = [] } = useBooksQuery(['verifications', 'links', verification.id], (books) =>
    linksOf(books, verification),
  );
  const [first, ...more] = verification.attachments ?? [];
  const documents = first !== undefined && <Documents hashes={[first, ...more]} />;
  const beside = useLayout().twoColumns && documents;
  const sign = <NumberSign verification={verification} />;
  const body = (
    <>
      {verification.preliminary && (
        <Notice kind="doubt" title={t('preliminary')}>
          {t('preliminaryWhy')}
        </Notice>
      )}
      {verification.reversedBy && <Notice kind="doubt">{t('correctedWhy')}</Notice>}
      <Corrections of={verification} links={links} />
      <Section title={t('rows')}>
        <RowsTable rows={verification.rows} chart={chart} />
      </Section>
      {!beside && documents}
      <Slot name="verificationSections" verification={verification} />
      <Facts verification={verification} />
    </>
  );
  return (
    <Screen
      title={t('numbered', { label: verification.label })}
      width={beside ? 'wide' : 'reading'}
      sign={!beside && sign}
      footer={
        hasActions && (
          <ButtonRow>
            <Slot name="verificationActions" verification={verification} />
          </ButtonRow>
        )
      }
    >
      {beside ? (
        <Columns
          first={
            <>
              {sign}
              {body}
            </>
          }
          second={documents}
        />
      ) : (
        body
      )}
    </Screen>
  );
}

export function VerificationScreen({ route }: ScreenProps<'Verification'>): ReactElement {
  const t = useStrings();
  const { id } = route.params;
  const { data: verification } = useBooksQuery(['verifications', 'one', id], (books) => getVerification(books, id));
  if (verification) return <Detail key={id} verification={verification} />;
  return (
    <Screen title={t('one')}>
      {verification === null ? (
        <Empty
          icon={SearchX}
          title={t('missing')}
          message={t('missingWhy')}
          action={{ label: t('showAll'), onPress: () => openTab('Verifications') }}
        />
      ) : (
        <Loading />
      )}
    </Screen>
  );
}
