export { SetRidersScreen as default } from '../screens/set-riders/set-riders-screen';
