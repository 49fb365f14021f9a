import type { ReactElement } from 'react';
import { Button, type ButtonProps } from './button';
import type { Pictogram } from './icon';
import { Stack } from './layout';
import { Plate } from './plate';
import { Text } from './text';
import { space } from './theme';

interface EmptyProps {
  readonly icon: Pictogram;
  readonly title: string;
  readonly message?: string;
  readonly action?: ButtonProps;
}

/** One sentence and one action, where there is nothing to show. */
export function Empty({ icon, title, message, action }: EmptyProps): ReactElement {
  return (
    <Stack style={{ alignItems: 'center', alignSelf: 'center', maxWidth: 380, paddingVertical: space.xxxl }}>
      <Plate icon={icon} size="large" tone="sign" />
      <Stack gap="xs">
        <Text variant="heading" align="center" level={2}>
          {title}
        </Text>
        {message ? (
          <Text tone="muted" align="center">
            {message}
          </Text>
        ) : null}
      </Stack>
      {action && <Button {...action} />}
    </Stack>
  );
}
