import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Inline } from './layout';
import { APP_NAME, MARK } from './mark';
import { Text } from './text';
import { useColors } from './theme';

export function Logo(): ReactElement {
  const colors = useColors();
  return (
    <Inline>
      <View aria-hidden style={{ marginLeft: -4 }}>
        <Svg width={32} height={32} viewBox={`0 0 ${MARK.side} ${MARK.side}`}>
          <Path d={MARK.receipt} fill={colors.go} />
          <Path d={MARK.tick} fill="none" stroke={colors.onGo} strokeWidth={MARK.tickWidth} />
        </Svg>
      </View>
      <Text variant="title">{APP_NAME}</Text>
    </Inline>
  );
}
