import { formatKronor } from '@bookkeeping/ledger/money';
import { VAT_BOXES } from '@bookkeeping/ledger/vat/boxes';
import type { VatReturn } from '@bookkeeping/ledger/vat/return';
import { fileVat, vatPeriodStatus } from '@bookkeeping/workflows/filing/file-vat';
import { checkVatPeriod } from '@bookkeeping/workflows/filing/vat-checks';
import type { VatPeriodStatus } from '@bookkeeping/workflows/filing/vat-periods';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useBooks } from '../../../data/books';
import { Loaded } from '../../../data/loaded';
import { useAction } from '../../../data/use-action';
import { useBooksQuery } from '../../../data/use-books-query';
import { openTab, type ScreenProps } from '../../../navigation/routes';
import { Button } from '../../../ui/button';
import { Fact } from '../../../ui/list-row';
import { Notice } from '../../../ui/notice';
import { Screen } from '../../../ui/screen';
import { Sign } from '../../../ui/sign';
import { Text } from '../../../ui/text';
import { datesOf, usePeriodWords } from '../period-words';
import { Notes } from '../report/notes';
import { VatFigure } from '../vat-figure';
import { HandOver } from './hand-over';
import { Passed, Step } from './step';
import { useStrings } from './strings';
import { ReturnRow, VatFiled } from './vat-filed';

interface StatusProps {
  readonly status: VatPeriodStatus;
}

function Changes({ status: { boxes, filings } }: StatusProps): ReactElement {
  const t = useStrings();
  const filed = filings.at(-1)?.act.boxes;
  const changed = [...VAT_BOXES, '49' as const].filter((box) => filed && (filed[box] ?? 0) !== (boxes[box] ?? 0));
  return (
    <View>
      <Notice kind="doubt">{t('refile')}</Notice>
      {changed.map((box) => (
        <Fact key={box} label={t('box', { box })}>
          {t('fromTo', { from: formatKronor(filed?.[box] ?? 0), to: formatKronor(boxes[box] ?? 0) })}
        </Fact>
      ))}
    </View>
  );
}

function Checks({ status }: StatusProps): ReactElement {
  const period = datesOf(status.period);
  const checks = useBooksQuery(['reports', 'vatChecks', period], (books) => checkVatPeriod(books, period));
  return (
    <Loaded query={checks}>
      {({ found, passed }) => (
        <>
          <Notes notes={found} period={period} />
          <Passed checks={passed} />
        </>
      )}
    </Loaded>
  );
}

function Unfiled({ status }: StatusProps): ReactElement {
  const t = useStrings();
  const books = useBooks();
  const words = usePeriodWords();
  const period = datesOf(status.period);
  // What went into the file is what was filed, even if the books change before the last tap.
  const [inFile, setInFile] = useState<VatReturn>();
  const settle = useAction(() => {
    setInFile(undefined);
    return fileVat(books, { id: books.host.randomId(), period, boxes: inFile ?? status.boxes });
  });
  const running = status.state === 'running' && t('running', { date: words.day(period.end) });
  return (
    <Screen
      title={t(status.state === 'changed' ? 'correctVat' : 'fileVat')}
      sign={
        <Sign>
          <VatFigure status={status} />
        </Sign>
      }
    >
      <Step number={1} title={t('check')}>
        {status.state === 'changed' && <Changes status={status} />}
        <Checks status={status} />
        <ReturnRow status={status} />
      </Step>
      <Step number={2} title={t('handOver')}>
        <HandOver kind="vat" period={period} onFetched={() => setInFile(status.boxes)} />
      </Step>
      <Step number={3} title={t('settle')}>
        <Text>{t('settleWhy')}</Text>
        <Button
          kind={inFile ? 'go' : 'outline'}
          label={t('done')}
          disabled={running}
          busy={settle.busy}
          onPress={settle.run}
        />
      </Step>
    </Screen>
  );
}

export function VatFilingScreen({ route }: ScreenProps<'VatFiling'>): ReactElement {
  const t = useStrings();
  const period = datesOf(route.params);
  const query = useBooksQuery(['reports', 'vatPeriod', period], (books) => vatPeriodStatus(books, period));
  const status = query.data;
  if (status && status.state !== 'filed') return <Unfiled status={status} />;
  return (
    <Screen
      key="filed"
      title={t(status ? 'vatFiled' : 'fileVat')}
      sign={
        status && (
          <Sign>
            <VatFigure status={status} />
          </Sign>
        )
      }
      footer={status && <Button kind="go" label={t('home')} onPress={() => openTab('Home')} />}
    >
      <Loaded query={query}>{(filed) => <VatFiled status={filed} />}</Loaded>
    </Screen>
  );
}
