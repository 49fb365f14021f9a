import { wordingIn } from '@bookkeeping/ledger/report/records/cell-text';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLanguage } from '../../../language/language';
import { Text } from '../../../ui/text';
import { size, space, useColors } from '../../../ui/theme';
import { type HeadingItem, type Item, isAmount } from './items';
import { columnStyle, LineRow, useTable } from './line-row';
import type { OpenBehind } from './notes';

function Heading({ heading, columns = [], first }: HeadingItem & { readonly first: boolean }): ReactElement | null {
  const language = useLanguage();
  const colors = useColors();
  const heads = columns.map((column, key) => ({ column, key, text: wordingIn(column.heading, language) }));
  const headed = useTable(columns) && (first || columns.length > 3) && heads.some(({ text }) => text !== '');
  if (heading === undefined && !headed) return null;
  const rule = { borderBottomWidth: size.rule, borderColor: colors.ink };
  return (
    <View style={[{ paddingTop: first ? 0 : space.xl, paddingBottom: space.s, gap: space.xs }, rule]}>
      {heading !== undefined && (
        <Text variant="heading" level={2}>
          {wordingIn(heading, language)}
        </Text>
      )}
      {headed && (
        <View style={{ flexDirection: 'row', gap: space.m }}>
          {heads.map(({ column, key, text }) => (
            <View key={key} style={columnStyle(column)}>
              <Text variant="smallStrong" tone="muted" align={isAmount(column) ? 'right' : 'left'}>
                {text}
              </Text>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

export function ItemView({ item, onOpen }: { readonly item: Item; readonly onOpen: OpenBehind }): ReactElement {
  const language = useLanguage();
  if (item.kind === 'line') return <LineRow item={item} onOpen={onOpen} />;
  if (item.kind === 'paragraph')
    return <Text style={{ paddingVertical: space.s }}>{wordingIn(item.text, language)}</Text>;
  return <Heading kind="heading" heading={item.heading} columns={item.columns} first={item.key === '0'} />;
}
