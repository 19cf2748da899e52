export { EditRiderScreen as default } from '../../../screens/rider/edit-rider-screen';
