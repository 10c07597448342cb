import { useState } from 'react';
import { BottomSheet } from '../../components/BottomSheet';
import { IconButton } from '../../components/IconButton';
import { ListCard } from '../../components/ListItem';
import { MenuRow } from '../../components/MenuRow';
import { useOpenCompany } from '../../features/companies/useCompany';
import { useAppNavigation } from '../routes';
import { SignOutDialog } from '../session/SignOutDialog';

export function HomeMenu() {
  const navigation = useAppNavigation();
  const { modules } = useOpenCompany();
  const [overlay, setOverlay] = useState<'menu' | 'signOut' | null>(null);
  const closeOverlay = () => setOverlay(null);

  function openScreen(routeName: 'Settings' | 'TemplateList' | 'SwitchCompany') {
    closeOverlay();
    navigation.navigate(routeName);
  }

  return (
    <>
      <IconButton icon="menu-outline" label="Menu" onPress={() => setOverlay('menu')} />
      {overlay === 'menu' && (
        <BottomSheet title="Menu" onDismiss={closeOverlay}>
          <ListCard>
            <MenuRow
              icon="business-outline"
              label="Switch company"
              onPress={() => openScreen('SwitchCompany')}
            />
            {modules.includes('sms') && (
              <MenuRow
                icon="chatbubble-ellipses-outline"
                label="SMS Templates"
                onPress={() => openScreen('TemplateList')}
              />
            )}
            <MenuRow
              icon="settings-outline"
              label="Settings"
              onPress={() => openScreen('Settings')}
            />
            <MenuRow
              icon="log-out-outline"
              tone="bad"
              label="Sign out"
              onPress={() => setOverlay('signOut')}
            />
          </ListCard>
        </BottomSheet>
      )}
      {overlay === 'signOut' && <SignOutDialog onDismiss={closeOverlay} />}
    </>
  );
}
