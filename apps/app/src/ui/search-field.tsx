import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from './button';
import { Field, type FieldProps } from './field';
import { Icon } from './icon';
import { useCommonStrings } from './strings';
import { space } from './theme';

export function SearchField(
  props: Pick<FieldProps, 'label' | 'value' | 'onChange' | 'autoFocus' | 'placeholder' | 'onSubmitEditing'>,
): ReactElement {
  const t = useCommonStrings();
  return (
    <Field
      hideLabel
      role="searchbox"
      placeholder={props.label}
      enterKeyHint="search"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      maxLength={200}
      leading={
        <View style={{ paddingLeft: space.m, marginRight: -space.xs }}>
          <Icon icon={Search} tone="muted" size={20} />
        </View>
      }
      suffix={props.value ? <IconButton icon={X} label={t('clear')} onPress={() => props.onChange('')} /> : undefined}
      {...props}
    />
  );
}
