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
import { Button } from '../../../ui/button';
import { Fill, Inline, Stack } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { DetailsForm } from './details-form';
import { useStrings } from './strings';

const SKATTEVERKET = 'https://www.skatteverket.se';

interface HandOverProps {
  readonly kind: FilingKind;
  readonly period: Period;
  /** Called when every file has been fetched. With it, fetching them is the screen's main action until then. */
  readonly onFetched?: () => void;
}

function FileButtons({ files, onFetched }: { files: readonly TaxFile[]; onFetched?(): void }): ReactElement[] {
  const t = useStrings();
  const [fetched, setFetched] = useState<readonly TaxFile[]>([]);
  const waiting = files.filter((file) => !fetched.includes(file));
  const share = useAction(async (file: TaxFile) => {
    await shareFile(file);
    setFetched([...fetched, file]);
    if (waiting.every((other) => other === file)) onFetched?.();
  });
  return files.map((file) => (
    <Button
      key={file.name}
      kind={onFetched && file === waiting[0] ? 'go' : 'outline'}
      icon={waiting.includes(file) ? Download : Check}
      label={files.length === 1 ? t('getFile') : t('getNamed', { name: file.name })}
      onPress={() => share.run(file)}
    />
  ));
}

function Files({ kind, period, onFetched }: HandOverProps): ReactElement {
  const query = useBooksQuery(['reports', 'taxFiles', kind, period], (books) => taxFiles(books, kind, period));
  return <Loaded query={query}>{(files) => <FileButtons files={files} onFetched={onFetched} />}</Loaded>;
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
