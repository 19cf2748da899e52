export { AddTripScreen as default } from '../../screens/trip-form/add-trip-screen';
