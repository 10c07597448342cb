import { StyleSheet, useWindowDimensions } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { estimateFigureWidth, HeroFigure } from '../../components/figures';
import { Icon } from '../../components/Icon';
import { IconAvatar } from '../../components/Avatar';
import { Column, Row } from '../../components/layout';
import { TitleBlock } from '../../components/TitleBlock';
import { joinSpoken } from '../../core/format/text';
import { SPACING, TYPOGRAPHY } from '../../theme/tokens';
import { AgeingBreakdown } from '../outstanding/AgeingBreakdown';
import type { Tile } from './tiles';

/** Fits the icon and the longest word of a title. */
const MIN_CONTENT_WIDTH = 106;

function HeroTile({ title, icon, tone, figure, caption, ageing, onPress }: Tile) {
  return (
    <Card
      variant="hero"
      label={joinSpoken(title, figure, caption)}
      onPress={onPress}
      style={styles.hero}
    >
      <Row>
        <IconAvatar icon={icon} tone={tone} />
        <TitleBlock title={title} detail={caption} isFlexible />
        <Icon name="chevron-forward-outline" color="muted" />
      </Row>
      <HeroFigure value={figure} />
      {ageing && <AgeingBreakdown ageing={ageing} />}
    </Card>
  );
}

/** Takes half a row, or the whole row when its figure needs the width. */
function SmallTile({ title, icon, tone, figure, caption, onPress }: Tile) {
  const { width, fontScale } = useWindowDimensions();
  const contentWidth = Math.max(
    estimateFigureWidth(figure, TYPOGRAPHY.header.fontSize),
    MIN_CONTENT_WIDTH,
  );
  const minWidth = Math.min(
    contentWidth * fontScale + 2 * (SPACING.card + 1),
    width - 2 * SPACING.screen,
  );
  return (
    <Card
      label={joinSpoken(title, figure, caption)}
      onPress={onPress}
      style={[styles.small, { minWidth }]}
    >
      <Row gap={8}>
        <IconAvatar icon={icon} tone={tone} size={36} />
        <Column isFlexible>
          <AppText variant="label">{title}</AppText>
        </Column>
      </Row>
      <Column gap={2}>
        <AppText variant="header" isFigure>
          {figure}
        </AppText>
        <AppText variant="detail" color="muted">
          {caption}
        </AppText>
      </Column>
    </Card>
  );
}

export function TileGrid({ tiles }: { tiles: Tile[] }) {
  return (
    <Row wraps style={styles.grid}>
      {tiles.map((tile, index) =>
        index === 0 ? (
          <HeroTile key={tile.module} {...tile} />
        ) : (
          <SmallTile key={tile.module} {...tile} />
        ),
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
  hero: { width: '100%' },
  small: { flexGrow: 1, flexBasis: '47%' },
});
