import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/layout';
import { Mark } from '../../components/Mark';
import { Touchable } from '../../components/Touchable';
import { joinSpoken } from '../../core/format/text';
import { prefixFinancialYear } from '../../features/companies/companyLabels';
import { useOpenCompany } from '../../features/companies/useCompany';
import { useSession } from '../../features/session/useSession';
import { SPACING } from '../../theme/tokens';
import { useAppNavigation } from '../routes';
import { HomeMenu } from './HomeMenu';

/** Content scrolls this far under the header, behind its round corners. */
export const HEADER_OVERLAP = 20;

export function HomeHeader() {
  const navigation = useAppNavigation();
  const company = useOpenCompany();
  const session = useSession();
  const { top } = useSafeAreaInsets();
  return (
    // The card extends under the status bar.
    <Card variant="hero" style={[styles.card, { marginTop: -top, paddingTop: top + SPACING.card }]}>
      <Mark size={44} />
      <Touchable
        aria-label={joinSpoken('Switch company', prefixFinancialYear(company))}
        onPress={() => navigation.navigate('SwitchCompany')}
        style={styles.switcher}
      >
        <AppText variant="detail" color="muted" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {prefixFinancialYear(company, `Hello, ${session?.displayName}`)}
        </AppText>
        <Row gap={4}>
          <AppText
            variant="header"
            numberOfLines={2}
            maxFontSizeMultiplier={1.3}
            style={styles.name}
          >
            {company.name}
          </AppText>
          <Icon name="chevron-down-outline" size={16} />
        </Row>
      </Touchable>
      <HomeMenu />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SPACING.screen,
    marginBottom: -HEADER_OVERLAP,
    padding: SPACING.card,
    borderTopWidth: 0,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
  },
  switcher: { flex: 1, justifyContent: 'center', gap: 1 },
  name: { flexShrink: 1 },
});
