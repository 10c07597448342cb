import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './layout';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  action?: ReactNode;
  onBack(): void;
}

export function ScreenHeader({ title, subtitle, action, onBack }: ScreenHeaderProps) {
  return (
    <Row style={styles.header}>
      <IconButton icon="chevron-back-outline" label="Back" onPress={onBack} />
      <Column gap={1} isFlexible>
        <AppText
          role="heading"
          variant="header"
          isCentered
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
        >
          {title}
        </AppText>
        {!!subtitle && (
          <AppText
            variant="detail"
            color="muted"
            isCentered
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {subtitle}
          </AppText>
        )}
      </Column>
      <View style={styles.action}>{action}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.screen, paddingVertical: SPACING.gap },
  action: { width: MIN_TOUCH_SIZE },
});
