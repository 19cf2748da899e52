export { NewRiderScreen as default } from '../../screens/rider/new-rider-screen';
