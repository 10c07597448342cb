import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, type AppTextProps } from './AppText';

interface SplitLineProps extends Pick<AppTextProps, 'variant' | 'color' | 'numberOfLines'> {
  text: string;
  children?: ReactNode;
}

/** Text on the left and `children` on the right. They move to a new line rather than be cut. */
export function SplitLine({ text, children, ...textProps }: SplitLineProps) {
  return (
    <View style={styles.line}>
      <AppText style={styles.text} {...textProps}>
        {text}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 10,
    rowGap: 2,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: '42%', minWidth: 0 },
});
