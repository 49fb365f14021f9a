import { isRefusal } from '@bookkeeping/ledger/refusal';
import type { DocumentFile, Place, Reading } from '@bookkeeping/reader/document-reader';
import { useQuery } from '@tanstack/react-query';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { usePhrase } from '../language/language';
import { reader } from '../platform/reader';
import { Button, IconButton } from './button';
import { DocumentPage } from './document-page';
import { Field } from './field';
import { Fill, Inline, Stack, useLayout } from './layout';
import { Notice } from './notice';
import { Loading } from './progress';
import { useCommonStrings } from './strings';
import { Text } from './text';
import { makeStyles, size, space } from './theme';

interface DocumentViewProps {
  /** The original's hash, which names its drawn pages in the cache. */
  readonly hash: string;
  readonly file: DocumentFile;
  /** Turns the pages upright, and gives the text of a document that has no pages. */
  readonly reading?: Pick<Reading, 'pages' | 'text'>;
  readonly password?: string;
  /** Marked, and brought into view. */
  readonly highlight?: Place;
  /** Of the page's frame. The default suits the window. */
  readonly height?: number;
  /** Icon buttons for the toolbar. */
  readonly actions?: ReactNode;
}

const LONG_SIDE_PIXELS = 2400;
const MOST_ZOOM = 3;
const KEEP_DRAWN_MS = 60_000;
const DRAWING = { staleTime: Number.POSITIVE_INFINITY, gcTime: KEEP_DRAWN_MS, retry: false } as const;

function Unlock({ message, onTry }: { readonly message: string; onTry(password: string): void }): ReactElement {
  const t = useCommonStrings();
  const [typed, setTyped] = useState('');
  return (
    <Stack gap="m">
      <Text>{message}</Text>
      <Field
        label={t('password')}
        secureTextEntry
        autoComplete="off"
        value={typed}
        onChange={setTyped}
        onSubmitEditing={() => onTry(typed)}
      />
      <Button label={t('unlock')} onPress={() => onTry(typed)} />
    </Stack>
  );
}

function Document({ hash, file, reading, highlight, actions, ...given }: DocumentViewProps): ReactElement {
  const t = useCommonStrings();
  const say = usePhrase();
  const styles = useStyles();
  const window = useWindowDimensions();
  const { twoColumns } = useLayout();
  const height = given.height ?? Math.max(280, twoColumns ? Math.min(760, window.height - 330) : window.height / 2);
  const [typedPassword, setTypedPassword] = useState<string>();
  const password = typedPassword ?? given.password;
  const [page, setPage] = useState(0);
  const [zoom, setZoom] = useState(0);
  useEffect(() => highlight && setPage(highlight.page), [highlight]);

  const shapes = useQuery({
    ...DRAWING,
    queryKey: ['pages', hash, password],
    queryFn: () => reader.pages(file, password),
    enabled: !reading,
  });
  const pages = reading?.pages ?? shapes.data;
  const rotation = pages?.[page]?.rotation;
  const picture = useQuery({
    ...DRAWING,
    queryKey: ['page', hash, page, rotation, password],
    queryFn: () => reader.render(file, { page, rotation: rotation ?? 0, longSidePixels: LONG_SIDE_PIXELS, password }),
    enabled: rotation !== undefined,
  });
  const failed = (reading ? [picture] : [picture, shapes]).find((query) => query.error);
  const count = pages?.length ?? 0;
  const pageName = t('pageOf', { page: page + 1, pages: count });

  function content(): ReactElement {
    if (failed) {
      const { error } = failed;
      return (
        <View style={styles.padded}>
          {!isRefusal(error) ? (
            <Notice kind="fault" action={{ label: t('retry'), onPress: failed.refetch }}>
              {t('cannotDraw')}
            </Notice>
          ) : error.reason.startsWith('password') ? (
            <Unlock message={say(error.phrase)} onTry={setTypedPassword} />
          ) : (
            <Text tone="muted">{say(error.phrase)}</Text>
          )}
        </View>
      );
    }
    if (pages?.length === 0) {
      return (
        <ScrollView
          nestedScrollEnabled
          tabIndex={0}
          style={{ maxHeight: height }}
          contentContainerStyle={styles.padded}
        >
          <Text variant="small" selectable tabular>
            {reading?.text ?? t('noPages')}
          </Text>
        </ScrollView>
      );
    }
    if (!picture.data)
      return (
        <View style={{ height, justifyContent: 'center' }}>
          <Loading />
        </View>
      );
    return (
      <DocumentPage
        picture={picture.data}
        label={`${t('document')}, ${pageName}`}
        height={height}
        zoom={zoom}
        highlight={highlight?.page === page ? highlight : undefined}
      />
    );
  }

  return (
    <View style={styles.frame}>
      {content()}
      <Inline gap="none" style={styles.toolbar}>
        {count > 1 && (
          <>
            <IconButton
              icon={ChevronLeft}
              label={t('previousPage')}
              disabled={page === 0}
              onPress={() => setPage(page - 1)}
            />
            <Text variant="smallStrong" tabular aria-label={pageName}>{`${page + 1}/${count}`}</Text>
            <IconButton
              icon={ChevronRight}
              label={t('nextPage')}
              disabled={page + 1 >= count}
              onPress={() => setPage(page + 1)}
            />
          </>
        )}
        <Fill>
          <Text variant="small" tone="muted" numberOfLines={1} style={styles.name}>
            {file.name === hash ? '' : file.name}
          </Text>
        </Fill>
        {count > 0 && (
          <>
            <IconButton icon={ZoomOut} label={t('zoomOut')} disabled={zoom === 0} onPress={() => setZoom(zoom - 1)} />
            <IconButton
              icon={ZoomIn}
              label={t('zoomIn')}
              disabled={zoom === MOST_ZOOM}
              onPress={() => setZoom(zoom + 1)}
            />
          </>
        )}
        {actions}
      </Inline>
    </View>
  );
}

/** A photo or a PDF a page at a time, or the text of a document that has no pages. */
export function DocumentView(props: DocumentViewProps): ReactElement {
  return <Document key={props.hash} {...props} />;
}

const useStyles = makeStyles((colors) => ({
  frame: { borderRadius: size.radius, backgroundColor: colors.panel, overflow: 'hidden' },
  padded: { padding: space.l },
  toolbar: { minHeight: size.target, borderTopWidth: 1, borderColor: colors.hairline },
  name: { paddingHorizontal: space.m },
}));
