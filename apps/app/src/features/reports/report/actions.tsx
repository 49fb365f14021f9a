import { type Period, periodKey } from '@bookkeeping/ledger/dates';
import { periodName } from '@bookkeeping/ledger/report/titles';
import { isFilingKind } from '@bookkeeping/workflows/filing/filings';
import { needsFiling } from '@bookkeeping/workflows/filing/vat-periods';
import { reportCsv, reportPdf } from '@bookkeeping/workflows/papers/report-files';
import { REPORT_KINDS, type ReportName } from '@bookkeeping/workflows/reports/kinds';
import Share from 'lucide-react-native/icons/share';
import Sheet from 'lucide-react-native/icons/sheet';
import type { ReactElement } from 'react';
import { useBooks, useToday } from '../../../data/books';
import { useAction } from '../../../data/use-action';
import { useLanguage } from '../../../language/language';
import { useNavigate } from '../../../navigation/routes';
import { fontBytes } from '../../../platform/fonts';
import { shareFile } from '../../../platform/share';
import { Button } from '../../../ui/button';
import { Fill, Inline } from '../../../ui/layout';
import { useStrings } from '../strings';
import { useLongShare } from '../use-long-share';
import { useVatPeriods } from '../vat-section';

interface ReportProps {
  readonly name: ReportName;
  readonly period: Period;
}

function useFileStem({ name, period }: ReportProps): string {
  const language = useLanguage();
  return `${REPORT_KINDS[name].title[language]} ${periodName(period)[language]}`.replace(/[–/]/g, '-');
}

export function CsvButton({ name, period }: ReportProps): ReactElement {
  const t = useStrings();
  const books = useBooks();
  const language = useLanguage();
  const stem = useFileStem({ name, period });
  const share = useAction(async () => {
    const { report } = await REPORT_KINDS[name].build(books, period);
    await shareFile({ name: `${stem}.csv`, bytes: await reportCsv(report, language), mime: 'text/csv' });
  });
  return <Button kind="plain" icon={Sheet} label={t('shareCsv')} busy={share.busy} onPress={share.run} />;
}

/** The way on to Skatteverket, once the period is over. */
function useFilingStep({ name, period }: ReportProps): { label: string; due: boolean; open(): void } | undefined {
  const t = useStrings();
  const navigation = useNavigate();
  const today = useToday();
  const vat = useVatPeriods()?.find((status) => periodKey(status.period) === periodKey(period));
  if (!isFilingKind(name) || period.end >= today) return undefined;
  if (name !== 'vat') {
    return {
      label: t('handIn'),
      due: true,
      open: () => navigation.navigate('HandIn', { kind: name, ...period }, { pop: true }),
    };
  }
  const due = vat !== undefined && needsFiling(vat);
  return (
    vat && {
      label: t(due ? 'fileVat' : 'seeFiling'),
      due,
      open: () => navigation.navigate('VatFiling', period, { pop: true }),
    }
  );
}

export function ReportFooter({ name, period }: ReportProps): ReactElement {
  const t = useStrings();
  const books = useBooks();
  const language = useLanguage();
  const stem = useFileStem({ name, period });
  const filing = useFilingStep({ name, period });
  const pdf = useLongShare(t('making'), async (watching) => {
    const { report } = await REPORT_KINDS[name].build(books, period);
    const bytes = await reportPdf(books, report, { fonts: await fontBytes(), language, ...watching });
    return { name: `${stem}.pdf`, bytes, mime: 'application/pdf' };
  });
  if (pdf.progress) return pdf.progress;
  const share = { icon: Share, label: t('sharePdf'), busy: pdf.busy, onPress: pdf.run };
  if (!filing) return <Button kind="go" {...share} />;
  return (
    <Inline gap="l" wrap>
      <Button kind="plain" {...share} />
      <Fill min={160}>
        <Button kind={filing.due ? 'go' : 'outline'} label={filing.label} onPress={filing.open} />
      </Fill>
    </Inline>
  );
}
