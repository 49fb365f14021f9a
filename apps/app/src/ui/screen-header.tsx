import { useIsFocused, useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { Fill, Inline, useLayout } from './layout';
import { Cobalt } from './sign';
import { useCommonStrings } from './strings';
import { Text } from './text';
import { space, useIsDark } from './theme';

export interface HeaderProps {
  readonly title: string;
  readonly subtitle?: string;
  /** At the right edge: icon buttons or a year picker. */
  readonly actions?: ReactNode;
  /** Replaces going back one step. */
  readonly onBack?: () => void;
}

interface ScreenHeaderProps extends HeaderProps {
  readonly cobalt: boolean;
  readonly maxWidth: number;
}

export function ScreenHeader({ title, subtitle, actions, onBack, cobalt, maxWidth }: ScreenHeaderProps): ReactElement {
  const t = useCommonStrings();
  const navigation = useNavigation();
  const focused = useIsFocused();
  const dark = useIsDark();
  const { top } = useSafeAreaInsets();
  const { phone, gutter } = useLayout();
  const pushed = navigation.getState()?.type === 'stack' && navigation.canGoBack();
  const back = onBack ?? (pushed ? navigation.goBack : undefined);
  const Bar = cobalt ? Cobalt : View;
  return (
    <Bar style={{ paddingTop: top + (phone ? space.s : space.xl), paddingBottom: phone ? space.s : space.m }}>
      {focused && <StatusBar barStyle={cobalt || dark ? 'light-content' : 'dark-content'} />}
      <Inline
        gap="xs"
        style={{ width: '100%', maxWidth, alignSelf: 'center', minHeight: 44, paddingHorizontal: gutter }}
      >
        {back && (
          <View style={{ marginLeft: -space.m }}>
            <IconButton icon={ArrowLeft} label={t('back')} onPress={back} />
          </View>
        )}
        <Fill>
          <Text level={1} variant={phone && (back || cobalt) ? 'heading' : 'title'} numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="small" tone="muted" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </Fill>
        {actions}
      </Inline>
    </Bar>
  );
}
