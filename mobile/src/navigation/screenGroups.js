import DeviceRoleScreen from "../screens/auth/DeviceRoleScreen.js";
import PairingCodeEntryScreen from "../screens/auth/PairingCodeEntryScreen.js";
import PinLockScreen from "../screens/auth/PinLockScreen.js";
import ResetPinScreen from "../screens/auth/ResetPinScreen.js";
import SignInScreen from "../screens/auth/SignInScreen.js";
import SignOutScreen from "../screens/auth/SignOutScreen.js";
import StandSetupScreen from "../screens/auth/StandSetupScreen.js";
import EntranceHomeScreen from "../screens/entrance/EntranceHomeScreen.js";
import FindLostCardScreen from "../screens/entrance/FindLostCardScreen.js";
import HolderNameScreen from "../screens/entrance/HolderNameScreen.js";
import PaymentScreen from "../screens/entrance/PaymentScreen.js";
import ReplaceCardScreen from "../screens/entrance/ReplaceCardScreen.js";
import ReturnCardScreen from "../screens/entrance/ReturnCardScreen.js";
import ShowGuestScreen from "../screens/entrance/ShowGuestScreen.js";
import ShowQrCodeScreen from "../screens/entrance/ShowQrCodeScreen.js";
import TermsScreen from "../screens/entrance/TermsScreen.js";
import CardDetailScreen from "../screens/manager/cards/CardDetailScreen.js";
import CardsScreen from "../screens/manager/cards/CardsScreen.js";
import FreeCreditScreen from "../screens/manager/cards/FreeCreditScreen.js";
import FreeCreditTapsScreen from "../screens/manager/cards/FreeCreditTapsScreen.js";
import ImportCardsScreen from "../screens/manager/cards/ImportCardsScreen.js";
import LeftoverBalancesScreen from "../screens/manager/cards/LeftoverBalancesScreen.js";
import RegisterCardsScreen from "../screens/manager/cards/RegisterCardsScreen.js";
import CashCountScreen from "../screens/manager/cash/CashCountScreen.js";
import CashEntryScreen from "../screens/manager/cash/CashEntryScreen.js";
import CashVoidsScreen from "../screens/manager/cash/CashVoidsScreen.js";
import DayScreen from "../screens/manager/cash/DayScreen.js";
import DaysScreen from "../screens/manager/cash/DaysScreen.js";
import DrawerScreen from "../screens/manager/cash/DrawerScreen.js";
import DrawersScreen from "../screens/manager/cash/DrawersScreen.js";
import EarlierDaysScreen from "../screens/manager/cash/EarlierDaysScreen.js";
import ActivityLogScreen from "../screens/manager/monitoring/ActivityLogScreen.js";
import AlertScreen from "../screens/manager/monitoring/AlertScreen.js";
import CorrectTopupScreen from "../screens/manager/monitoring/CorrectTopupScreen.js";
import DashboardScreen from "../screens/manager/monitoring/DashboardScreen.js";
import MovementDetailScreen from "../screens/manager/monitoring/MovementDetailScreen.js";
import MovementFilterScreen from "../screens/manager/monitoring/MovementFilterScreen.js";
import MovementsScreen from "../screens/manager/monitoring/MovementsScreen.js";
import OfflineReviewScreen from "../screens/manager/monitoring/OfflineReviewScreen.js";
import ReviewGroupScreen from "../screens/manager/monitoring/ReviewGroupScreen.js";
import FeeStandsScreen from "../screens/manager/settlement/FeeStandsScreen.js";
import PayoutScreen from "../screens/manager/settlement/PayoutScreen.js";
import SettlementScreen from "../screens/manager/settlement/SettlementScreen.js";
import StandAdjustmentScreen from "../screens/manager/settlement/StandAdjustmentScreen.js";
import VoidStandEntryScreen from "../screens/manager/settlement/VoidStandEntryScreen.js";
import AddEntranceScreen from "../screens/manager/setup/AddEntranceScreen.js";
import AddStaffScreen from "../screens/manager/setup/AddStaffScreen.js";
import ArchiveStandsScreen from "../screens/manager/setup/ArchiveStandsScreen.js";
import DeviceDetailScreen from "../screens/manager/setup/DeviceDetailScreen.js";
import DevicesAndStaffScreen from "../screens/manager/setup/DevicesAndStaffScreen.js";
import NewPairingCodeScreen from "../screens/manager/setup/NewPairingCodeScreen.js";
import PairingCodesScreen from "../screens/manager/setup/PairingCodesScreen.js";
import StaffDetailScreen from "../screens/manager/setup/StaffDetailScreen.js";
import StandDetailScreen from "../screens/manager/setup/StandDetailScreen.js";
import StandsScreen from "../screens/manager/setup/StandsScreen.js";
import ChangePasswordScreen from "../screens/settings/ChangePasswordScreen.js";
import ReaderPairingScreen from "../screens/settings/ReaderPairingScreen.js";
import SettingsScreen from "../screens/settings/SettingsScreen.js";
import TermsSettingsScreen from "../screens/settings/TermsSettingsScreen.js";
import VenueSettingsScreen from "../screens/settings/VenueSettingsScreen.js";
import EndShiftScreen from "../screens/shift/EndShiftScreen.js";
import ArmedScreen from "../screens/stand/ArmedScreen.js";
import CheckCardScreen from "../screens/stand/CheckCardScreen.js";
import KeypadScreen from "../screens/stand/KeypadScreen.js";
import OrderScreen from "../screens/stand/OrderScreen.js";
import PriceFormScreen from "../screens/stand/PriceFormScreen.js";
import PricesScreen from "../screens/stand/PricesScreen.js";
import ResultScreen from "../screens/stand/ResultScreen.js";
import StandDayScreen from "../screens/stand/StandDayScreen.js";
import StatementScreen from "../screens/stand/StatementScreen.js";
import { withArchivedScreen } from "./withArchivedScreen.js";

const SETTINGS_SCREENS = { Settings: SettingsScreen, ReaderPairing: ReaderPairingScreen };

/** The navigator holds one group at a time, and opens on the group's first screen. */
export const SCREEN_GROUPS = {
  setup: {
    SignIn: SignInScreen,
    PairingCodeEntry: PairingCodeEntryScreen,
    DeviceRole: DeviceRoleScreen,
    StandSetup: StandSetupScreen,
  },
  locked: { PinLock: PinLockScreen, ResetPin: ResetPinScreen, SignOut: SignOutScreen },
  stand: {
    Keypad: withArchivedScreen(KeypadScreen),
    Order: OrderScreen,
    Armed: ArmedScreen,
    Result: ResultScreen,
    CheckCard: CheckCardScreen,
    StandDay: StandDayScreen,
    Statement: StatementScreen,
    Prices: PricesScreen,
    PriceForm: PriceFormScreen,
    EndShift: EndShiftScreen,
    ...SETTINGS_SCREENS,
  },
  entrance: {
    EntranceHome: withArchivedScreen(EntranceHomeScreen),
    Terms: TermsScreen,
    Payment: PaymentScreen,
    ShowGuest: ShowGuestScreen,
    Result: ResultScreen,
    CheckCard: CheckCardScreen,
    FindLostCard: FindLostCardScreen,
    ReplaceCard: ReplaceCardScreen,
    ReturnCard: ReturnCardScreen,
    HolderName: HolderNameScreen,
    ShowQrCode: ShowQrCodeScreen,
    EndShift: EndShiftScreen,
    ...SETTINGS_SCREENS,
  },
  manager: {
    Dashboard: DashboardScreen,
    Movements: MovementsScreen,
    MovementFilter: MovementFilterScreen,
    MovementDetail: MovementDetailScreen,
    CorrectTopup: CorrectTopupScreen,
    Alert: AlertScreen,
    OfflineReview: OfflineReviewScreen,
    ReviewGroup: ReviewGroupScreen,
    Drawers: DrawersScreen,
    Drawer: DrawerScreen,
    CashEntry: CashEntryScreen,
    CashCount: CashCountScreen,
    Days: DaysScreen,
    Day: DayScreen,
    CashVoids: CashVoidsScreen,
    EarlierDays: EarlierDaysScreen,
    Cards: CardsScreen,
    CardDetail: CardDetailScreen,
    RegisterCards: RegisterCardsScreen,
    ImportCards: ImportCardsScreen,
    FreeCredit: FreeCreditScreen,
    FreeCreditTaps: FreeCreditTapsScreen,
    LeftoverBalances: LeftoverBalancesScreen,
    DevicesAndStaff: DevicesAndStaffScreen,
    DeviceDetail: DeviceDetailScreen,
    AddStaff: AddStaffScreen,
    StaffDetail: StaffDetailScreen,
    PairingCodes: PairingCodesScreen,
    NewPairingCode: NewPairingCodeScreen,
    Stands: StandsScreen,
    StandDetail: StandDetailScreen,
    ArchiveStands: ArchiveStandsScreen,
    AddEntrance: AddEntranceScreen,
    Settlement: SettlementScreen,
    Statement: StatementScreen,
    Payout: PayoutScreen,
    FeeStands: FeeStandsScreen,
    StandAdjustment: StandAdjustmentScreen,
    VoidStandEntry: VoidStandEntryScreen,
    ActivityLog: ActivityLogScreen,
    VenueSettings: VenueSettingsScreen,
    TermsSettings: TermsSettingsScreen,
    ChangePassword: ChangePasswordScreen,
    ...SETTINGS_SCREENS,
  },
};
