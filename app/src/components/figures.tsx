import { StyleSheet, useWindowDimensions } from 'react-native';
import { MAX_CONTENT_WIDTH, SPACING, TYPOGRAPHY } from '../theme/tokens';
import { AppText, type TextColor } from './AppText';
import { Column, Row } from './layout';
import { ListRow } from './ListItem';
import { SplitLine } from './SplitLine';

/** Mean width of a character of a formatted amount in Inter ExtraBold, in em, rounded up. */
const CHARACTER_WIDTH = 0.6;
const HERO_CARD_INSET = 2 * (SPACING.screen + 20);

export interface Figure {
  label: string;
  value: string;
}

export function estimateFigureWidth(text: string, fontSize: number): number {
  return text.length * CHARACTER_WIDTH * fontSize;
}

export function Amount({ children, color }: { children: string; color?: TextColor }) {
  return (
    <AppText variant="amount" color={color} isFigure style={styles.shrinkable}>
      {children}
    </AppText>
  );
}

/** The main figure of a hero card. It shrinks to fit one line and is never truncated. */
export function HeroFigure({ value, suffix }: { value: string; suffix?: string | null }) {
  const { width, fontScale } = useWindowDimensions();
  const availableWidth = Math.min(width, MAX_CONTENT_WIDTH) - HERO_CARD_INSET;
  const fittingSize = availableWidth / estimateFigureWidth(value + (suffix ?? ''), 1);
  const fontSize = Math.min(TYPOGRAPHY.hero.fontSize * fontScale, fittingSize);
  return (
    <AppText variant="hero" isFigure allowFontScaling={false} style={{ fontSize }}>
      {value}
      {!!suffix && (
        <AppText
          variant="header"
          allowFontScaling={false}
          style={{ fontSize: fontSize * 0.55 }}
        >{` ${suffix}`}</AppText>
      )}
    </AppText>
  );
}

/** Small labelled figures side by side. They wrap when they do not fit. */
export function FigureGroup({ figures }: { figures: Figure[] }) {
  return (
    <Row gap={8} wraps>
      {figures.map(({ label, value }) => (
        <Column key={label} accessible gap={2} style={styles.figure}>
          <AppText variant="detail" color="muted">
            {label}
          </AppText>
          <AppText variant="label" isFigure>
            {value}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}

export function FigureRow({ label, value }: Figure) {
  return (
    <ListRow label={`${label}, ${value}`}>
      <SplitLine text={label} variant="row">
        <Amount>{value}</Amount>
      </SplitLine>
    </ListRow>
  );
}

export function DetailRow({ label, value }: Figure) {
  return (
    <ListRow label={`${label}, ${value}`}>
      <SplitLine text={label} color="muted">
        <AppText variant="row" style={styles.shrinkable}>
          {value}
        </AppText>
      </SplitLine>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  shrinkable: { maxWidth: '100%' },
  figure: { flexGrow: 1, minWidth: '30%', maxWidth: '100%' },
});
