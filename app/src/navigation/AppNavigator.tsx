import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';
import { useSelectedCompany } from '../features/companies/useCompany';
import { useRuntime } from '../features/runtime/useRuntime';
import { useIsSignedIn } from '../features/session/useSession';
import { CacheRecoveryScreen } from '../screens/companies/CacheRecoveryScreen';
import { CompanyPickerScreen } from '../screens/companies/CompanyPickerScreen';
import { AddressBookScreen } from '../screens/contacts/AddressBookScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { LedgerListScreen } from '../screens/ledgers/LedgerListScreen';
import { LedgerStatementScreen } from '../screens/ledgers/LedgerStatementScreen';
import { BillListScreen } from '../screens/outstanding/BillListScreen';
import { PartyOutstandingScreen } from '../screens/outstanding/PartyOutstandingScreen';
import { ProductDetailScreen } from '../screens/products/ProductDetailScreen';
import { ProductListScreen } from '../screens/products/ProductListScreen';
import { SendReminderScreen } from '../screens/reminders/SendReminderScreen';
import { TemplateEditorScreen } from '../screens/reminders/TemplateEditorScreen';
import { TemplateListScreen } from '../screens/reminders/TemplateListScreen';
import { SignInScreen } from '../screens/session/SignInScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import type { RouteName, RouteParams, ScreenProps } from '../screens/routes';
import { useReducedMotion } from '../theme/reducedMotion';
import { useColors } from '../theme/useColors';
import { PermissionGate } from './PermissionGate';
import { listRoutes, type AppPhase } from './routeAccess';

const Stack = createNativeStackNavigator<RouteParams>();

const SCREENS: { [Name in RouteName]: ComponentType<ScreenProps<Name>> } = {
  SignIn: SignInScreen,
  CacheRecovery: CacheRecoveryScreen,
  CompanyPicker: CompanyPickerScreen,
  Home: HomeScreen,
  SwitchCompany: CompanyPickerScreen,
  Settings: SettingsScreen,
  LedgerList: LedgerListScreen,
  LedgerStatement: LedgerStatementScreen,
  ProductList: ProductListScreen,
  ProductDetail: ProductDetailScreen,
  BillList: BillListScreen,
  PartyOutstanding: PartyOutstandingScreen,
  AddressBook: AddressBookScreen,
  SendReminder: SendReminderScreen,
  TemplateList: TemplateListScreen,
  TemplateEditor: TemplateEditorScreen,
};

function useAppPhase(hasCompany: boolean): AppPhase {
  const isSignedIn = useIsSignedIn();
  const isCacheUnreadable = useStore(useRuntime().companyStore, (state) => state.isCacheUnreadable);
  if (!isSignedIn) return 'signedOut';
  if (isCacheUnreadable) return 'cacheUnreadable';
  return hasCompany ? 'companyOpen' : 'noCompany';
}

export function AppNavigator() {
  const company = useSelectedCompany();
  const phase = useAppPhase(company !== null);
  const { background } = useColors();
  const animation = useReducedMotion() ? 'none' : 'default';

  return (
    // The key discards the whole stack when the phase or the company changes.
    <NavigationContainer
      key={`${phase}:${company?.id}`}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}
      documentTitle={{ enabled: false }}
      onStateChange={Keyboard.dismiss}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation }}
        screenLayout={({ route, children }) => (
          <PermissionGate route={route}>{children}</PermissionGate>
        )}
      >
        {listRoutes(phase).map((name) => (
          <Stack.Screen key={name} name={name} component={SCREENS[name] as ComponentType} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
