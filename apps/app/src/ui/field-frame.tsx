import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import { Icon } from './icon';
import { Inline, Stack } from './layout';
import { useCommonStrings } from './strings';
import { Text } from './text';
import { size, useColors } from './theme';

export interface FrameProps {
  readonly label: string;
  /** Keeps the label for screen readers only, as in a table. */
  readonly hideLabel?: boolean;
  readonly help?: string;
  readonly error?: string;
  /** Marks a value that should be checked. A sentence says why. */
  readonly doubt?: boolean | string;
}

/** The label above a control, and its error, doubt or help below. */
export function FieldFrame({
  label,
  hideLabel,
  help,
  error,
  doubt,
  children,
}: FrameProps & { readonly children: ReactNode }): ReactElement {
  const t = useCommonStrings();
  const tone = error ? 'fault' : 'doubt';
  const message = error || (doubt === true ? t('check') : doubt);
  return (
    <Stack gap="xs">
      {!hideLabel && <Text variant="smallStrong">{label}</Text>}
      {children}
      {message ? (
        <Inline gap="xs" align="flex-start">
          <Icon icon={error ? CircleAlert : TriangleAlert} tone={tone} size={18} />
          <Text variant="smallStrong" tone={tone} role={error ? 'alert' : undefined}>
            {message}
          </Text>
        </Inline>
      ) : null}
      {help && !error ? (
        <Text variant="small" tone="muted">
          {help}
        </Text>
      ) : null}
    </Stack>
  );
}

/** The box of a text field or a select. */
export function useFieldBox({ error, doubt }: Pick<FrameProps, 'error' | 'doubt'>, focused = false): ViewStyle {
  const colors = useColors();
  const marked = error ? colors.fault : doubt ? colors.doubt : undefined;
  const borderColor = marked ?? (focused ? colors.link : colors.border);
  return {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: size.radius,
    borderWidth: 1,
    borderColor,
    backgroundColor: doubt && !error ? colors.doubtGround : colors.ground,
    ...((focused || marked) && { outlineStyle: 'solid', outlineWidth: focused ? 2 : 1, outlineColor: borderColor }),
  };
}
