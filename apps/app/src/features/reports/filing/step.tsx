import type { Phrase } from '@bookkeeping/ledger/phrase';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { usePhrase } from '../../../language/language';
import { Icon } from '../../../ui/icon';
import { Fill, Inline, Stack } from '../../../ui/layout';
import { Plate } from '../../../ui/plate';
import { Text } from '../../../ui/text';
import { size, space, useColors } from '../../../ui/theme';

export function Step({
  number,
  title,
  children,
}: {
  number: number;
  title: string;
  children: ReactNode;
}): ReactElement {
  const colors = useColors();
  return (
    <Stack gap="m">
      <Inline gap="m" style={{ paddingBottom: space.s, borderBottomWidth: size.rule, borderColor: colors.ink }}>
        <Plate size="small" tone="ink">
          {number}
        </Plate>
        <Text variant="heading" level={2}>
          {title}
        </Text>
      </Inline>
      {children}
    </Stack>
  );
}

export function Passed({ checks }: { readonly checks: readonly Phrase[] }): ReactElement[] {
  const say = usePhrase();
  return checks.map((check) => (
    <Inline key={check.sv} gap="m">
      <Icon icon={Check} tone="good" />
      <Fill>
        <Text>{say(check)}</Text>
      </Fill>
    </Inline>
  ));
}
