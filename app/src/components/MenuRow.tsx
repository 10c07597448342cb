import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { IconAvatar } from './Avatar';
import { Row } from './layout';
import { ListRow } from './ListItem';
import { TitleBlock } from './TitleBlock';

export interface MenuRowProps {
  icon: IconName;
  tone?: Tone;
  label: string;
  detail?: string;
  onPress?(): void;
  /** A control at the end of the row. */
  children?: ReactNode;
}

export function MenuRow({ icon, tone = 'action', label, detail, onPress, children }: MenuRowProps) {
  return (
    <ListRow leading={<IconAvatar icon={icon} tone={tone} />} onPress={onPress}>
      <Row gap={8} wraps>
        <TitleBlock title={label} detail={detail} style={styles.text} />
        {children}
        {onPress && <Icon name="chevron-forward-outline" color="muted" />}
      </Row>
    </ListRow>
  );
}

const styles = StyleSheet.create({ text: { flexGrow: 1, flexShrink: 1, flexBasis: 80 } });
