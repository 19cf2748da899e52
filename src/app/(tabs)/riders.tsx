export { RidersScreen as default } from '../../screens/riders/riders-screen';
