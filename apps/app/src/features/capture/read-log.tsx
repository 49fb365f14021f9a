import type { Place, ReadStep } from '@bookkeeping/reader/document-reader';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { usePhrase } from '../../language/language';
import { Fill } from '../../ui/layout';
import { Plate } from '../../ui/plate';
import { Press } from '../../ui/press';
import { Text } from '../../ui/text';
import { makeStyles, size, space } from '../../ui/theme';

interface ReadLogProps {
  readonly steps: readonly ReadStep[];
  readonly shown?: Place;
  readonly onShow: (place: Place) => void;
}

/** Numbered steps. One that has a place on the document can be tapped to show it. */
export function ReadLog({ steps, shown, onShow }: ReadLogProps): ReactElement {
  const say = usePhrase();
  const styles = useStyles();
  return (
    <View role="list">
      {steps.map(({ text, place }, index) => {
        const content = (
          <>
            <Plate size="small" tone={place && place === shown ? 'sign' : 'quiet'}>
              {index + 1}
            </Plate>
            <Fill>
              <Text variant={place ? 'smallStrong' : 'small'} tone={place ? 'link' : 'muted'}>
                {say(text)}
              </Text>
            </Fill>
          </>
        );
        return (
          <View key={index} role="listitem" style={styles.ruled}>
            {place ? (
              <Press onPress={() => onShow(place)} style={styles.step}>
                {content}
              </Press>
            ) : (
              <View style={styles.step}>{content}</View>
            )}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  ruled: { borderBottomWidth: 1, borderColor: colors.hairline },
  step: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    minHeight: size.target,
    padding: space.s,
    marginHorizontal: -space.s,
    borderRadius: size.radius,
  },
}));
