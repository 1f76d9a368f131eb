import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type BookingTabParamList = {
  ActiveBookings: undefined;
  CompletedBookings: undefined;
  PendingBookings: undefined;
};

export type MainTabParamList = {
  Home: undefined;
  Bookings: NavigatorScreenParams<BookingTabParamList> | undefined;
  Journeys: undefined;
  Alerts: undefined;
  Messages: undefined;
};

export type RootStackParamList = {
  SignIn: undefined;
  ResetPassword: { email: string };
  Tabs: NavigatorScreenParams<MainTabParamList> | undefined;
  Booking: { bookingId: string };
  Signature: { bookingId: string; stopId: string };
  Refusal: { bookingId: string; stopId: string };
  Camera: { bookingId: string; stopId: string | null };
  Scan: { bookingId: string; stopId: string | null };
  MediaViewer: { bookingId: string; mediaId: string };
  JourneyEdit: { journeyId: string; isNew?: boolean };
  LoadAlert: { loadAlertId: string };
  /** `participantId` is the other party's. `draft` is added to the text already in the composer. */
  Thread: { participantId: string; participantName?: string; draft?: string };
  NewConversation: undefined;
  OfflineManager: undefined;
  Settings: undefined;
  About: undefined;
  DataDeletion: undefined;
};

export type ScreenProps<TRouteName extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, TRouteName>;
