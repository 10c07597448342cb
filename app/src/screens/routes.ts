import type { BillKind } from '@carryfolio/contract/books';
import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

/** Parameters hold ids only, so that navigation state never retains accounting data. */
export type RouteParams = {
  SignIn: undefined;
  CacheRecovery: undefined;
  CompanyPicker: undefined;
  Home: undefined;
  SwitchCompany: undefined;
  Settings: undefined;
  LedgerList: undefined;
  LedgerStatement: { ledgerId: string };
  ProductList: undefined;
  ProductDetail: { productId: string };
  BillList: { kind: BillKind };
  PartyOutstanding: { kind: BillKind; ledgerId: string };
  AddressBook: undefined;
  SendReminder: { ledgerId: string; templateId?: string };
  TemplateList: undefined;
  /** With `reminderLedgerId`, saving returns to that party's reminder. */
  TemplateEditor: { templateId?: string; reminderLedgerId?: string };
};

export type RouteName = keyof RouteParams;
export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<RouteParams, Name>;

export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<RouteParams>>();
}
