import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLayout } from './layout';
import { space } from './theme';

interface LongListProps<Item> {
  readonly items: readonly Item[];
  readonly keyOf: (item: Item) => string;
  readonly renderItem: (item: Item, index: number) => ReactElement;
  /** Scrolls with the list. */
  readonly header?: ReactElement;
  readonly footer?: ReactElement;
  readonly empty?: ReactElement;
  /** Asks for the next page. */
  readonly onEndReached?: () => void;
  /** Tells rows of different shapes apart, such as headings. */
  readonly kindOf?: FlashListProps<Item>['getItemType'];
}

/** Draws only the rows in view. It fills its parent, so give its `Screen` or `Sheet` `scroll={false}`. */
export function LongList<Item>(props: LongListProps<Item>): ReactElement {
  const { gutter } = useLayout();
  return (
    <View style={{ flex: 1, marginHorizontal: -gutter }}>
      <FlashList
        data={props.items}
        keyExtractor={props.keyOf}
        getItemType={props.kindOf}
        renderItem={({ item, index }) => (
          <View style={{ paddingHorizontal: gutter }}>{props.renderItem(item, index)}</View>
        )}
        ListHeaderComponent={<View style={{ paddingHorizontal: gutter }}>{props.header}</View>}
        ListFooterComponent={<View style={{ paddingHorizontal: gutter, paddingBottom: space.xl }}>{props.footer}</View>}
        ListEmptyComponent={<View style={{ paddingHorizontal: gutter }}>{props.empty}</View>}
        onEndReached={props.onEndReached}
        onEndReachedThreshold={2}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
      />
    </View>
  );
}
