import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCompany } from '../data/books';
import { Icon } from '../ui/icon';
import { Fill, Stack } from '../ui/layout';
import { Logo } from '../ui/logo';
import { Plate } from '../ui/plate';
import { Press } from '../ui/press';
import { Cobalt } from '../ui/sign';
import { Text } from '../ui/text';
import { makeStyles, size, space, useColors } from '../ui/theme';
import { useFeatures } from './registry';
import { openTab } from './routes';
import { useShellStrings } from './strings';
import { type Tab, tabsOf } from './tabs';

interface ItemProps {
  readonly tab: Tab;
  readonly selected: boolean;
}

const MOST_ON_BADGE = 99;
const useNoBadge = (): undefined => undefined;

function useItem({ tab, selected }: ItemProps): {
  name: string;
  badge: ReactElement | null;
  press: Parameters<typeof Press>[0];
} {
  const t = useShellStrings();
  const { useBadge = useNoBadge } = tab;
  const count = useBadge();
  const name = t(tab.name);
  return {
    name,
    badge: count ? (
      <Plate size="small" tone="go">
        {count > MOST_ON_BADGE ? `${MOST_ON_BADGE}+` : count}
      </Plate>
    ) : null,
    press: {
      role: 'tab',
      'aria-selected': selected,
      'aria-label': count ? t('waiting', { tab: name, count }) : name,
      onPress: () => openTab(tab.name),
    },
  };
}

function BarItem(props: ItemProps): ReactElement {
  const styles = useStyles();
  const { name, badge, press } = useItem(props);
  const tone = props.selected ? 'link' : 'muted';
  return (
    <Press {...press} style={[styles.barItem, props.selected && styles.selectedBarItem]}>
      <View>
        <Icon icon={props.tab.icon} tone={tone} size={24} />
        <View style={styles.badge}>{badge}</View>
      </View>
      <Text variant="smallStrong" tone={tone} numberOfLines={1} allowFontScaling={false} style={styles.barLabel}>
        {name}
      </Text>
    </Press>
  );
}

function RailItem(props: ItemProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { name, badge, press } = useItem(props);
  const tone = props.selected ? 'onSign' : 'ink';
  return (
    <Press
      {...press}
      activeColor={props.selected ? colors.sign : undefined}
      style={[styles.railItem, props.selected && styles.selectedRailItem]}
    >
      <Icon icon={props.tab.icon} tone={tone} />
      <Fill>
        <Text variant="strong" tone={tone}>
          {name}
        </Text>
      </Fill>
      {badge}
    </Press>
  );
}

export function TabBar({ current }: { readonly current: string | undefined }): ReactElement {
  const styles = useStyles();
  const { bottom, left, right } = useSafeAreaInsets();
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: bottom, paddingLeft: left, paddingRight: right }]}>
      <View role="tablist" style={styles.barItems}>
        {tabsOf(useFeatures()).map((tab) => (
          <BarItem key={tab.name} tab={tab} selected={tab.name === current} />
        ))}
      </View>
    </View>
  );
}

export function SideRail({ current }: { readonly current: string | undefined }): ReactElement {
  const styles = useStyles();
  const { top, bottom, left } = useSafeAreaInsets();
  return (
    <Cobalt
      role="navigation"
      style={[
        styles.rail,
        { paddingTop: top + space.xl, paddingBottom: bottom + space.xl, paddingLeft: left + space.l },
      ]}
    >
      <View style={styles.railLogo}>
        <Logo />
      </View>
      <View role="tablist" aria-orientation="vertical" style={styles.railItems}>
        {tabsOf(useFeatures()).map((tab) => (
          <RailItem key={tab.name} tab={tab} selected={tab.name === current} />
        ))}
      </View>
      <Stack style={styles.railLogo}>
        <Text variant="smallStrong" tone="muted" numberOfLines={3}>
          {useCompany().name}
        </Text>
      </Stack>
    </Cobalt>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: { borderTopWidth: 1, borderColor: colors.hairline, backgroundColor: colors.ground },
  barItems: { flexDirection: 'row', width: '100%', maxWidth: 720, alignSelf: 'center' },
  barItem: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    marginTop: -1,
    paddingTop: space.s,
    paddingBottom: 6,
    borderTopWidth: 3,
    borderColor: 'transparent',
  },
  selectedBarItem: { borderColor: colors.link },
  barLabel: { fontSize: 12, lineHeight: 16 },
  badge: { position: 'absolute', top: -6, left: 18, width: 60, alignItems: 'flex-start' },
  rail: { width: 232, paddingRight: space.l, gap: space.xxl },
  railLogo: { paddingHorizontal: space.m, minHeight: size.target, justifyContent: 'center' },
  railItems: { flex: 1, gap: space.xs },
  railItem: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    minHeight: size.control,
    paddingHorizontal: space.m,
    borderRadius: size.radius,
  },
  selectedRailItem: { backgroundColor: colors.sign },
}));
