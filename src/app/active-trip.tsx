export { ActiveTripScreen as default } from '../screens/active-trip/active-trip-screen';
