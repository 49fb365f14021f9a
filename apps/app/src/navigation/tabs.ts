import BookOpenText from 'lucide-react-native/icons/book-open-text';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import House from 'lucide-react-native/icons/house';
import Inbox from 'lucide-react-native/icons/inbox';
import Menu from 'lucide-react-native/icons/menu';
import type { Pictogram } from '../ui/icon';
import type { Feature, TabDeclaration } from './feature';
import type { TabName } from './routes';

interface TabPlace {
  readonly name: TabName;
  readonly path: string;
  readonly icon: Pictogram;
}

export type Tab = TabPlace & TabDeclaration;

const PLACES: readonly TabPlace[] = [
  { name: 'Home', path: '', icon: House },
  { name: 'Inbox', path: 'inbox', icon: Inbox },
  { name: 'Verifications', path: 'verifications', icon: BookOpenText },
  { name: 'Reports', path: 'reports', icon: ChartColumn },
  { name: 'More', path: 'more', icon: Menu },
];

export function tabsOf(features: readonly Feature[]): Tab[] {
  return PLACES.flatMap((place) =>
    features.flatMap((feature) => feature.tabs?.[place.name] ?? []).map((declared) => ({ ...place, ...declared })),
  );
}
