import type { Verification } from '@bookkeeping/ledger/entry/posting';
import type { Phrase } from '@bookkeeping/ledger/phrase';
import type { ComponentType } from 'react';
import type { Pictogram } from '../ui/icon';
import type { ScreenProps, Screens, TabName } from './routes';

export interface ScreenDeclaration<Name extends keyof Screens> {
  /** Its address on the web, such as "drafts/:draftId". Other parameters go in the query. */
  readonly path: string;
  readonly Component: ComponentType<ScreenProps<Name>>;
  /** The parameters that are not strings. */
  readonly json?: readonly (keyof NonNullable<Screens[Name]>)[];
  /** Can be reached before there is any company. */
  readonly withoutBooks?: boolean;
}

export interface TabDeclaration {
  readonly Component: ComponentType;
  /** A count for the tab's plate. */
  readonly useBadge?: () => number | undefined;
}

type NoProps = Record<never, never>;

/** The places where a feature can put parts of its own, and what each part is given. */
export interface Slots {
  /** Home's one `Sign`. */
  homeSign: NoProps;
  /** Home's main buttons, under the sign. */
  homeActions: NoProps;
  /** `ListRow`s under "Att göra". */
  homeTodo: NoProps;
  /** `Section`s further down on Home. */
  homeBlocks: NoProps;
  /** `ListRow`s with other ways to start. There may be no company yet. */
  onboarding: NoProps;
  /** `ListRow`s with other ways to make an entry, shown by Capture. */
  captureWays: NoProps;
  /** `Section`s on Settings. */
  settings: NoProps;
  verificationSections: { readonly verification: Verification };
  /** `Button`s in the footer of a verification. They share one line. */
  verificationActions: { readonly verification: Verification };
  /** Mounted above every screen for as long as a company's books are open. */
  background: NoProps;
}

export interface Part<Props> {
  /** Lower comes first. */
  readonly order: number;
  readonly Component: ComponentType<Props>;
}

type PlainScreen = { [Name in keyof Screens]: undefined extends Screens[Name] ? Name : never }[keyof Screens];

export interface MoreRow {
  readonly group: 'everyday' | 'books' | 'app';
  readonly order: number;
  readonly icon: Pictogram;
  readonly title: Phrase;
  readonly subtitle?: Phrase;
  readonly screen: PlainScreen;
}

export interface Feature {
  readonly screens?: { readonly [Name in keyof Screens]?: ScreenDeclaration<Name> };
  readonly tabs?: { readonly [Name in TabName]?: TabDeclaration };
  readonly more?: readonly MoreRow[];
  readonly slots?: { readonly [Name in keyof Slots]?: readonly Part<Slots[Name]>[] };
}
