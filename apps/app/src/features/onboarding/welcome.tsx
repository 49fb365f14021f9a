import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { Icon } from '../../ui/icon';
import { Inline, Stack } from '../../ui/layout';
import { Logo } from '../../ui/logo';
import { Plate } from '../../ui/plate';
import { Cobalt, Sign } from '../../ui/sign';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { useStrings } from './strings';

const STEPS = ['step1', 'step2', 'step3'] as const;

function Privacy(): ReactElement {
  const t = useStrings();
  return (
    <Inline>
      <Icon icon={Lock} tone="muted" size={18} />
      <Text variant="smallStrong" tone="muted">
        {t('private')}
      </Text>
    </Inline>
  );
}

export function WelcomeSign(): ReactElement {
  const t = useStrings();
  return (
    <Sign style={{ gap: space.l }}>
      <Text variant="display" style={{ fontSize: 34, lineHeight: 38 }}>
        {t('promise')}
      </Text>
      <Privacy />
    </Sign>
  );
}

/** Stands beside the form on a wide screen. */
export function WelcomePanel(): ReactElement {
  const t = useStrings();
  return (
    <Cobalt role="banner" style={{ width: '44%', padding: space.xxxl, justifyContent: 'space-between' }}>
      <Logo />
      <Stack gap="xxl">
        <Text variant="display" style={{ fontSize: 56, lineHeight: 58, letterSpacing: -1.5 }}>
          {t('promise')}
        </Text>
        <Stack gap="m">
          {STEPS.map((step, index) => (
            <Inline key={step} gap="l">
              <Plate tone="sign">{index + 1}</Plate>
              <Text variant="heading">{t(step)}</Text>
            </Inline>
          ))}
        </Stack>
      </Stack>
      <Privacy />
    </Cobalt>
  );
}
