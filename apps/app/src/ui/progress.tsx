import { type ReactElement, useEffect, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Inline, Stack } from './layout';
import { useCommonStrings } from './strings';
import { Text } from './text';
import { space, useColors } from './theme';

interface ProgressProps {
  readonly label: string;
  readonly hideLabel?: boolean;
  /** From 0 to 1. Without it, a spinner. */
  readonly value?: number;
}

export function Progress({ label, hideLabel, value }: ProgressProps): ReactElement {
  const colors = useColors();
  const words = !hideLabel && (
    <Text tone="muted" aria-live="polite">
      {label}
    </Text>
  );
  if (value === undefined) {
    return (
      <Inline gap="m">
        <ActivityIndicator aria-label={label} color={colors.link} />
        {words}
      </Inline>
    );
  }
  const percent = Math.round(100 * Math.min(1, Math.max(0, value)));
  return (
    <Stack gap="s">
      {words}
      <View
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={{ height: 8, backgroundColor: colors.pressed }}
      >
        <View style={{ height: 8, width: `${percent}%`, backgroundColor: colors.link }} />
      </View>
    </Stack>
  );
}

const UNNOTICED_WAIT_MS = 300;

/** Stands in for content on its way. It stays blank at first, so that a quick answer does not flicker. */
export function Loading(): ReactElement {
  const t = useCommonStrings();
  const [noticed, setNoticed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setNoticed(true), UNNOTICED_WAIT_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View style={{ padding: space.xxxl, alignItems: 'center' }}>
      {noticed && <Progress label={t('loading')} hideLabel />}
    </View>
  );
}
