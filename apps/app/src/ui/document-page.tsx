import type { PagePicture, Place } from '@bookkeeping/reader/document-reader';
import { type ComponentRef, type ReactElement, useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Picture } from './picture';
import { makeStyles, space } from './theme';

interface DocumentPageProps {
  readonly picture: PagePicture;
  readonly label: string;
  readonly height: number;
  /** 0 shows the whole page. */
  readonly zoom: number;
  readonly highlight?: Place;
}

const MARGIN = space.m;
const HIGHLIGHT_PADDING = 4;
const ZOOM_STEP = 1.75;

export function DocumentPage({ picture, label, height, zoom, highlight }: DocumentPageProps): ReactElement {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const down = useRef<ComponentRef<typeof ScrollView>>(null);
  const across = useRef<ComponentRef<typeof ScrollView>>(null);
  const toWidth = Math.max(0, width - 2 * MARGIN) / picture.width;
  const whole = Math.min(toWidth, (height - 2 * MARGIN) / picture.height);
  // The first step takes a long receipt straight to the frame's width.
  const scale = zoom === 0 ? whole : Math.max(toWidth, whole * ZOOM_STEP) * ZOOM_STEP ** (zoom - 1);
  const page = { width: picture.width * scale, height: picture.height * scale };

  const middleX = MARGIN + page.width * (highlight ? highlight.x + highlight.width / 2 : 0.5);
  const middleY = highlight ? MARGIN + page.height * (highlight.y + highlight.height / 2) : 0;
  useEffect(() => {
    across.current?.scrollTo({ x: Math.max(0, middleX - width / 2), animated: false });
    down.current?.scrollTo({ y: Math.max(0, middleY - height / 2), animated: false });
  }, [middleX, middleY, width, height]);

  const scrolling = { nestedScrollEnabled: true, scrollEnabled: zoom > 0, tabIndex: zoom > 0 ? 0 : undefined } as const;
  return (
    <View
      style={{ height }}
      onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)}
    >
      <ScrollView ref={down} {...scrolling} contentContainerStyle={styles.grown}>
        <ScrollView ref={across} {...scrolling} horizontal contentContainerStyle={[styles.grown, styles.centred]}>
          <View style={page}>
            <Picture jpeg={picture.jpeg} aria-label={label} alt={label} resizeMode="stretch" style={page} />
            {highlight && (
              <View
                testID="highlight"
                style={[
                  styles.highlight,
                  {
                    left: highlight.x * page.width - HIGHLIGHT_PADDING,
                    top: highlight.y * page.height - HIGHLIGHT_PADDING,
                    width: highlight.width * page.width + 2 * HIGHLIGHT_PADDING,
                    height: highlight.height * page.height + 2 * HIGHLIGHT_PADDING,
                  },
                ]}
              />
            )}
          </View>
        </ScrollView>
      </ScrollView>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  grown: { flexGrow: 1 },
  centred: { alignItems: 'center', justifyContent: 'center', padding: MARGIN },
  highlight: {
    position: 'absolute',
    borderWidth: 2,
    borderRadius: 2,
    borderColor: colors.sign,
    backgroundColor: colors.highlight,
  },
}));
