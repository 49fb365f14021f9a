import { type ReactElement, type ReactNode, useCallback, useEffect, useState } from 'react';
import { ScrollView, StatusBar } from 'react-native';
import { explain, logFailure } from '../data/failure';
import { type Session, startSession } from '../data/session';
import { usePhrase } from '../language/language';
import { useShellStrings } from '../navigation/strings';
import { loadFonts } from '../platform/fonts';
import { openHost } from '../platform/host';
import { Button, type ButtonProps } from '../ui/button';
import { Stack } from '../ui/layout';
import { Logo } from '../ui/logo';
import { Cobalt } from '../ui/sign';
import { useCommonStrings } from '../ui/strings';
import { Text } from '../ui/text';
import { space } from '../ui/theme';

type Stage =
  | { readonly is: 'opening' }
  | { readonly is: 'waiting'; takeOver(): void }
  | { readonly is: 'failed'; readonly error: unknown }
  | { readonly is: 'open'; readonly session: Session };

interface HaltProps {
  readonly title: string;
  readonly message: string;
  readonly action: ButtonProps;
}

function Halt({ title, message, action }: HaltProps): ReactElement {
  return (
    <Cobalt role="main" style={{ flex: 1 }}>
      <StatusBar barStyle="light-content" />
      <ScrollView contentContainerStyle={{ flexGrow: 1, justifyContent: 'center', padding: space.xl }}>
        <Stack gap="xl" style={{ width: '100%', maxWidth: 480, alignSelf: 'center' }}>
          <Logo />
          <Text variant="display" level={1}>
            {title}
          </Text>
          <Text>{message}</Text>
          <Button kind="go" {...action} />
        </Stack>
      </ScrollView>
    </Cobalt>
  );
}

/** Opens the books, or says why they cannot be opened. */
export function Startup({ children }: { readonly children: (session: Session) => ReactNode }): ReactNode {
  const t = useShellStrings();
  const common = useCommonStrings();
  const say = usePhrase();
  const [stage, setStage] = useState<Stage>({ is: 'opening' });

  const open = useCallback(async () => {
    setStage({ is: 'opening' });
    // The system's typeface will do if ours cannot be had.
    const fonts = loadFonts().catch(() => undefined);
    try {
      const session = await startSession(await openHost((takeOver) => setStage({ is: 'waiting', takeOver })));
      await fonts;
      setStage({ is: 'open', session });
    } catch (error) {
      logFailure(error);
      setStage({ is: 'failed', error });
    }
  }, []);
  useEffect(() => void open(), [open]);

  switch (stage.is) {
    case 'opening':
      return <Cobalt style={{ flex: 1 }} />;
    case 'waiting':
      return (
        <Halt
          title={t('otherWindow')}
          message={t('otherWindowWhy')}
          action={{ label: t('continueHere'), onPress: stage.takeOver }}
        />
      );
    case 'failed':
      return (
        <Halt
          title={t('cannotOpen')}
          message={say(explain(stage.error))}
          action={{ label: common('retry'), onPress: open }}
        />
      );
    case 'open':
      return children(stage.session);
  }
}
