import { StyleSheet } from 'react-native';
import { getTint, RADII, SPACING } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { AppText } from './AppText';
import { Dock } from './Dock';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './layout';
import { Touchable } from './Touchable';

export interface Action {
  icon: IconName;
  label: string;
  onPress(): void;
  /** Disables the action and is shown as the explanation. */
  disabledReason?: string;
}

function DisabledReasons({ actions, isCentered }: { actions: Action[]; isCentered?: boolean }) {
  const reasons = [...new Set(actions.flatMap((action) => action.disabledReason ?? []))];
  if (reasons.length === 0) return null;
  return (
    <AppText variant="detail" color="muted" isCentered={isCentered}>
      {reasons.join(' · ')}
    </AppText>
  );
}

export function ActionDock({ actions }: { actions: Action[] }) {
  return (
    <Dock>
      <Row gap={0} style={styles.actions}>
        {actions.map(({ icon, label, onPress, disabledReason }) => (
          <Touchable
            key={label}
            onPress={onPress}
            disabled={!!disabledReason}
            style={styles.action}
          >
            <Icon name={icon} color="action" size={22} />
            <AppText variant="badge" isCentered maxFontSizeMultiplier={1.3}>
              {label}
            </AppText>
          </Touchable>
        ))}
      </Row>
      <DisabledReasons actions={actions} isCentered />
    </Dock>
  );
}

interface ActionRowProps {
  actions: Action[];
  /** Added to each spoken label, to tell the rows of a list apart. */
  subject?: string;
}

/** Compact tinted buttons. */
export function ActionRow({ actions, subject }: ActionRowProps) {
  const colors = useColors();
  return (
    <Column gap={6}>
      <Row gap={6} wraps>
        {actions.map(({ icon, label, onPress, disabledReason }) => {
          const tone = disabledReason ? 'muted' : 'action';
          return (
            <Touchable
              key={label}
              aria-label={subject && `${label} ${subject}`}
              onPress={onPress}
              disabled={!!disabledReason}
              style={[styles.tinted, { backgroundColor: getTint(colors[tone]) }]}
            >
              <Icon name={icon} color={tone} size={17} />
              <AppText variant="label" color={tone}>
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </Row>
      <DisabledReasons actions={actions} />
    </Column>
  );
}

const styles = StyleSheet.create({
  actions: { alignItems: 'flex-start', marginHorizontal: -10 },
  action: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 3 },
  tinted: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.gap,
    borderRadius: RADII.avatar,
  },
});
