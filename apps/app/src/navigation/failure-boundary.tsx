import { QueryErrorResetBoundary } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { explain } from '../data/failure';
import { usePhrase } from '../language/language';
import { Button } from '../ui/button';
import { Empty } from '../ui/empty';
import { Notice } from '../ui/notice';
import { useCommonStrings } from '../ui/strings';
import { space, useColors } from '../ui/theme';
import { navigationRef } from './routes';
import { useShellStrings } from './strings';

interface BoundaryProps {
  /** A notice among other content, in place of a whole screen. */
  readonly inline?: boolean;
  readonly children: ReactNode;
}

function Failure({
  error,
  inline,
  retry,
}: {
  readonly error: unknown;
  readonly inline?: boolean;
  retry(): void;
}): ReactElement {
  const t = useShellStrings();
  const common = useCommonStrings();
  const colors = useColors();
  const message = usePhrase()(explain(error));
  const action = { label: common('retry'), onPress: retry };
  if (inline)
    return (
      <Notice kind="fault" title={t('failed')} action={action}>
        {message}
      </Notice>
    );
  return (
    <View
      role="main"
      style={{
        flex: 1,
        justifyContent: 'center',
        alignItems: 'center',
        padding: space.l,
        backgroundColor: colors.ground,
      }}
    >
      <Empty icon={CircleAlert} title={t('failed')} message={message} action={action} />
      {navigationRef.isReady() && navigationRef.canGoBack() && (
        <Button kind="plain" label={common('back')} onPress={navigationRef.goBack} />
      )}
    </View>
  );
}

interface CatcherState {
  readonly caught?: { readonly error: unknown };
}

class Catcher extends Component<BoundaryProps & { onRetry(): void }, CatcherState> {
  override state: CatcherState = {};

  static getDerivedStateFromError(error: unknown): CatcherState {
    return { caught: { error } };
  }

  override render(): ReactNode {
    if (!this.state.caught) return this.props.children;
    const retry = (): void => {
      this.props.onRetry();
      this.setState({ caught: undefined });
    };
    return <Failure error={this.state.caught.error} inline={this.props.inline} retry={retry} />;
  }
}

export function FailureBoundary(props: BoundaryProps): ReactElement {
  return <QueryErrorResetBoundary>{({ reset }) => <Catcher {...props} onRetry={reset} />}</QueryErrorResetBoundary>;
}
