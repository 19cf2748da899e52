export { EditTripScreen as default } from '../../../screens/trip-form/edit-trip-screen';
