import type { Period } from '@bookkeeping/ledger/dates';
import { FILINGS, type FilingKind, missingDetails } from '@bookkeeping/workflows/filing/filings';
import { type TaxFile, taxFiles } from '@bookkeeping/workflows/filing/tax-files';
import Check from 'lucide-react-native/icons/check';
import Download from 'lucide-react-native/icons/download';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { type ReactElement, useState } from 'react';
import { Linking } from 'react-native';
import { useCompany } from '../../../data/books';
import { Loaded } from '../../../data/loaded';
import { useAction } from '../../../data/use-action';
import { useBooksQuery } from '../../../data/use-books-query';
import { usePhrase } from '../../../language/language';
import { shareFile } from '../../../platform/share';
import { Button, ButtonRow } from '../../../ui/button';
import { Fill, Inline, Stack } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { DetailsForm } from './details-form';
import { useStrings } from './strings';

const SKATTEVERKET = 'https://www.skatteverket.se';

interface HandOverProps {
  readonly kind: FilingKind;
  readonly period: Period;
  readonly onShared?: () => void;
}

function FileButton({ file, label, onShared }: { file: TaxFile; label: string; onShared?(): void }): ReactElement {
  const [shared, setShared] = useState<TaxFile>();
  const share = useAction(async () => {
    await shareFile(file);
    setShared(file);
    onShared?.();
  });
  return <Button icon={shared === file ? Check : Download} label={label} busy={share.busy} onPress={share.run} />;
}

function Files({ kind, period, onShared }: HandOverProps): ReactElement {
  const t = useStrings();
  const query = useBooksQuery(['reports', 'taxFiles', kind, period], (books) => taxFiles(books, kind, period));
  return (
    <Loaded query={query}>
      {(files) => (
        <ButtonRow>
          {files.map((file) => {
            const label = files.length === 1 ? t('getFile') : t('getNamed', { name: file.name });
            return <FileButton key={file.name} file={file} label={label} onShared={onShared} />;
          })}
        </ButtonRow>
      )}
    </Loaded>
  );
}

/** A filing's files and how to upload them, after asking for any detail that they need. */
export function HandOver(props: HandOverProps): ReactElement {
  const t = useStrings();
  const say = usePhrase();
  const missing = missingDetails(props.kind, useCompany());
  const openSite = useAction(() => Linking.openURL(SKATTEVERKET));
  if (missing.length > 0) return <DetailsForm missing={missing} />;
  return (
    <Stack gap="m">
      <Files {...props} />
      {FILINGS[props.kind].steps.map((step, index) => (
        <Inline key={step.sv} align="flex-start">
          <Text tone="muted" style={{ minWidth: 20, flexShrink: 0 }}>{`${'abc'[index]}.`}</Text>
          <Fill>
            <Text>{say(step)}</Text>
          </Fill>
        </Inline>
      ))}
      <Button kind="plain" icon={ExternalLink} label={t('openSite')} onPress={openSite.run} />
    </Stack>
  );
}
