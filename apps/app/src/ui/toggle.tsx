import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './icon';
import { Fill } from './layout';
import { Press } from './press';
import { Text } from './text';
import { makeStyles, size, space } from './theme';

export interface ToggleProps {
  readonly label: string;
  readonly help?: string;
  readonly value: boolean;
  readonly onChange: (value: boolean) => void;
  readonly disabled?: boolean;
}

export function Toggle({ label, help, value, onChange, disabled }: ToggleProps): ReactElement {
  const styles = useStyles();
  return (
    <Press role="switch" aria-checked={value} disabled={disabled} onPress={() => onChange(!value)} style={styles.row}>
      <Fill>
        <Text variant="strong" tone={disabled ? 'muted' : 'ink'}>
          {label}
        </Text>
        {help ? (
          <Text variant="small" tone="muted">
            {help}
          </Text>
        ) : null}
      </Fill>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.knob}>{value && <Icon icon={Check} tone="link" size={16} />}</View>
      </View>
    </Press>
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.l,
    minHeight: size.control,
    padding: space.s,
    marginHorizontal: -space.s,
    borderRadius: size.radius,
  },
  track: { width: 52, padding: 3, borderRadius: size.radius, backgroundColor: colors.border },
  trackOn: { backgroundColor: colors.link, alignItems: 'flex-end' },
  knob: {
    width: 24,
    height: 24,
    borderRadius: 2,
    backgroundColor: colors.ground,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
