import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { HeroFigure } from '../../components/figures';
import { Icon } from '../../components/Icon';
import { IconWell } from '../../components/IconWell';
import { Column, Row } from '../../components/layout';
import { joinSpoken } from '../../core/format/text';
import { AgeingBreakdown } from '../outstanding/AgeingBreakdown';
import type { Tile } from './tiles';

function HeroTile({ title, icon, tone, figure, caption, ageing, onPress }: Tile) {
  return (
    <Card
      variant="hero"
      label={joinSpoken(title, figure, caption)}
      onPress={onPress}
      style={styles.hero}
    >
      <Row>
        <IconWell icon={icon} tone={tone} />
        <Column gap={2} isFlexible>
          <AppText variant="row">{title}</AppText>
          <AppText variant="detail" color="muted">
            {caption}
          </AppText>
        </Column>
        <Icon name="chevron-forward-outline" color="muted" />
      </Row>
      <HeroFigure value={figure} />
      {ageing && <AgeingBreakdown ageing={ageing} />}
    </Card>
  );
}

/** Takes half a row, or the whole row when its figure needs the width. */
function SmallTile({ title, icon, tone, figure, caption, onPress }: Tile) {
  return (
    <Card label={joinSpoken(title, figure, caption)} onPress={onPress} style={styles.small}>
      <Row gap={8}>
        <IconWell icon={icon} tone={tone} size={36} />
        <AppText variant="label">{title}</AppText>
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
  small: { flexGrow: 1, minWidth: '47.9%', maxWidth: '100%' },
});
