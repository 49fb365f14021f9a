import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Button, type ButtonProps } from './button';
import { Icon, type Pictogram } from './icon';
import { Fill } from './layout';
import { Text } from './text';
import { size, space, useColors } from './theme';

const LOOKS = {
  info: { icon: Info, tone: 'link', ground: 'panel' },
  doubt: { icon: TriangleAlert, tone: 'doubt', ground: 'doubtGround' },
  fault: { icon: CircleAlert, tone: 'fault', ground: 'faultGround' },
  good: { icon: CircleCheck, tone: 'good', ground: 'goodGround' },
} as const;

interface NoticeProps {
  readonly kind?: keyof typeof LOOKS;
  readonly icon?: Pictogram;
  readonly title?: string;
  /** A sentence, or other parts. */
  readonly children?: ReactNode;
  readonly action?: Omit<ButtonProps, 'kind'>;
}

export function Notice({ kind = 'info', icon, title, children, action }: NoticeProps): ReactElement {
  const colors = useColors();
  const look = LOOKS[kind];
  return (
    <View
      role={kind === 'fault' ? 'alert' : undefined}
      style={{
        flexDirection: 'row',
        gap: space.m,
        padding: space.m,
        paddingBottom: action ? space.xs : space.m,
        borderRadius: size.radius,
        backgroundColor: colors[look.ground],
      }}
    >
      <Icon icon={icon ?? look.icon} tone={look.tone} />
      <Fill>
        {title ? <Text variant="strong">{title}</Text> : null}
        {typeof children === 'string' ? <Text variant={title ? 'small' : 'body'}>{children}</Text> : children}
        {action && <Button kind="plain" {...action} />}
      </Fill>
    </View>
  );
}
